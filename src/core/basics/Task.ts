import { lerp } from './interpolation';

/** A long computation that yields its progress (0..1), so that the caller can repaint or cancel between steps. */
export type Task<Value> = Generator<number, Value, void>;

/** Maps the progress of `task` onto `from`..`to` of an enclosing task. */
export function* scaleProgress<Value>(task: Task<Value>, from: number, to: number): Task<Value> {
  let step = task.next();
  for (; !step.done; step = task.next()) yield lerp(from, to, step.value);
  return step.value;
}
