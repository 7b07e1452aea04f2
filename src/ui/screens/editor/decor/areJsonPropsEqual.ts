/** For `memo`. Every edit rebuilds all items, so without it a drag would render each clip and row at every step. */
export function areJsonPropsEqual<Props>(previous: Props, next: Props): boolean {
  return JSON.stringify(previous) === JSON.stringify(next);
}
