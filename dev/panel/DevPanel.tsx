import type { ComponentType } from 'react';
import { createPortal } from 'react-dom';
import { claimPageSlot } from './claimPageSlot';

const container = claimPageSlot('panel');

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
