/** The transfer function (b0 + b1·z⁻¹ + b2·z⁻²) / (1 + a1·z⁻¹ + a2·z⁻²). */
export interface BiquadCoefficients {
  readonly b0: number;
  readonly b1: number;
  readonly b2: number;
  readonly a1: number;
  readonly a2: number;
}

/** Returns a function that filters consecutive blocks of one channel. */
export function createBiquadFilter({ b0, b1, b2, a1, a2 }: BiquadCoefficients) {
  let state = { first: 0, second: 0 };
  return function filterBlock(inputs: Float32Array): Float32Array<ArrayBuffer> {
    const outputs = new Float32Array(inputs.length);
    let { first, second } = state;
    for (let index = 0; index < inputs.length; index++) {
      const input = inputs[index] ?? 0;
      const output = b0 * input + first;
      first = b1 * input - a1 * output + second;
      second = b2 * input - a2 * output;
      outputs[index] = output;
    }
    state = { first, second };
    return outputs;
  };
}
