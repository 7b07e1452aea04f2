import { useState } from 'react';
import type { StoreOutcome } from '../../../flows/purchases/PurchasesFlow';

/** Tracks one request to the store at a time, and how the last one ended. */
export function useStoreAction() {
  const [state, setState] = useState<StoreOutcome | 'idle' | 'busy'>('idle');

  function runAction(action: () => Promise<StoreOutcome>): void {
    setState('busy');
    void action().then(setState);
  }

  return {
    isBusy: state === 'busy',
    outcome: state === 'idle' || state === 'busy' ? null : state,
    runAction,
  };
}
