/** An element of phone.html, which frames the app, emptied of what the app put there before its last reload. */
export function claimPageSlot(elementId: string): HTMLElement | null {
  const previousSlot = window.parent.document.getElementById(elementId);
  if (!previousSlot) return null;
  const slot = previousSlot.cloneNode() as HTMLElement;
  previousSlot.replaceWith(slot);
  return slot;
}
