import { lerp } from '../../basics/interpolation';
import type { CrewFrame, CrewSample } from '../OverlayFrame';

/** The vertical position of an athlete's name. */
export interface Row {
  readonly athleteIndex: number;
  readonly yU: number;
}

interface BlendedRow extends Row {
  readonly opacity: number;
  readonly isMovingDown: boolean;
}

/** Moves each row from its previous position to its current one. A row that has only one of them fades in or out. */
export function blendRows(
  { previous, current, progress }: CrewFrame,
  listRows: (sample: CrewSample) => readonly Row[],
): BlendedRow[] {
  const previousRows = listRows(previous);
  const currentRows = listRows(current);
  const findMatch = (rows: readonly Row[], row: Row) =>
    rows.find(({ athleteIndex }) => athleteIndex === row.athleteIndex);

  const leavingRows = previousRows
    .filter((row) => !findMatch(currentRows, row))
    .map((row) => ({ ...row, opacity: 1 - progress, isMovingDown: false }));
  const remainingRows = currentRows.map((row) => {
    const from = findMatch(previousRows, row);
    return from
      ? { ...row, yU: lerp(from.yU, row.yU, progress), opacity: 1, isMovingDown: row.yU > from.yU }
      : { ...row, opacity: progress, isMovingDown: false };
  });
  return [...leavingRows, ...remainingRows].filter(({ opacity }) => opacity > 0);
}
