import { createObservable } from '../../dev/standIns/createObservable';
import {
  createStoreStandIn,
  type StoreAnswer,
  type StoreState,
  type StoreTransaction,
} from '../../dev/standIns/purchases/createStoreStandIn';
import type { PurchasePorts } from '../../src/ports/PurchasePorts';

export function buildStoreState(isAirplaneMode = createObservable(false)): StoreState {
  return {
    answer: createObservable<StoreAnswer>('approved'),
    transactions: createObservable<readonly StoreTransaction[]>([]),
    isAirplaneMode,
  };
}

/** The stand-in store in memory. A second call with the same `state` is a restart of the app. */
export function buildPurchasePorts(state = buildStoreState()) {
  const { billing, controls } = createStoreStandIn(state);
  const ports: PurchasePorts = { billing, legalUrls: { terms: null, privacy: null } };
  return { ports, controls };
}
