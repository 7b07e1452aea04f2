import { lerp } from './interpolation';
import { fail, type Result } from './Result';

/** A long computation that yields its progress (0..1), so that the caller can repaint or cancel between steps. */
export type Task<Value> = Generator<number, Value, void>;

/** Maps the progress of `task` onto `from`..`to` of an enclosing task. */
export function* scaleProgress<Value>(task: Task<Value>, from: number, to: number): Task<Value> {
  let step = task.next();
  for (; !step.done; step = task.next()) yield lerp(from, to, step.value);
  return step.value;
}

export interface Cancelled {
  readonly kind: 'cancelled';
}

export interface TaskOptions {
  /** Awaited between steps, which lets the caller return to the event loop. */
  readonly onProgress?: (fraction: number) => Promise<void> | void;
  /** An `AbortSignal`. */
  readonly signal?: { readonly aborted: boolean };
}

export async function runTask<Value, Failure>(
  task: Task<Result<Value, Failure>>,
  { onProgress, signal }: TaskOptions,
): Promise<Result<Value, Failure | Cancelled>> {
  while (!signal?.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    await onProgress?.(step.value);
  }
  return fail({ kind: 'cancelled' });
}
