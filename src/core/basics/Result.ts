/** An expected failure is returned as a value; only bugs throw. */
export type Result<Value, Failure> =
  { readonly ok: true; readonly value: Value } | { readonly ok: false; readonly failure: Failure };

export function succeed(): Result<void, never>;
export function succeed<Value>(value: Value): Result<Value, never>;
export function succeed<Value>(value?: Value): Result<Value | undefined, never> {
  return { ok: true, value };
}

export function fail<const Failure>(failure: Failure): Result<never, Failure> {
  return { ok: false, failure };
}
