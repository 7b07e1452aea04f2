import type { ComponentType } from 'react';
import { createPortal } from 'react-dom';

// The app runs in an iframe of phone.html. The panel of the run before a reload is still in that page.
const container = window.parent.document.getElementById('panel');
container?.replaceChildren();

/** Renders the stand-ins' controls beside the phone. */
export function DevPanel({ panels }: { readonly panels: readonly ComponentType[] }) {
  return (
    container &&
    createPortal(
      panels.map((Panel, index) => <Panel key={index} />),
      container,
    )
  );
}
