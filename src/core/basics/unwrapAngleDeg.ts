/** The angle that points the same way as `angleDeg` and lies within 180 degrees of `referenceDeg`. */
export function unwrapAngleDeg(angleDeg: number, referenceDeg: number): number {
  return angleDeg + 360 * Math.round((referenceDeg - angleDeg) / 360);
}
