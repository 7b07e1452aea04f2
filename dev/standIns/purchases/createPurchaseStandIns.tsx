import type { PurchasePorts } from '../../../src/ports/PurchasePorts';
import { PanelSection, PanelSelect } from '../../panel/controls';
import { createStoredObservable } from '../createObservable';
import type { StandInContext } from '../StandInContext';
import { createStoreStandIn, type StoreAnswer, type StoreTransaction } from './createStoreStandIn';

const ANSWERS: Readonly<Record<string, StoreAnswer>> = {
  Approves: 'approved',
  'User cancels': 'cancelled',
  'Payment pending': 'pending',
  Unavailable: 'unavailable',
};

export function createPurchaseStandIns({ device }: StandInContext) {
  const answer = createStoredObservable<StoreAnswer>('storeAnswer', 'approved');
  const transactions = createStoredObservable<readonly StoreTransaction[]>('storeTransactions', []);
  const { billing, controls } = createStoreStandIn({
    answer,
    transactions,
    isAirplaneMode: device.isAirplaneMode,
  });
  const ports: PurchasePorts = {
    billing,
    legalUrls: { terms: 'https://publisher.invalid/terms', privacy: 'https://publisher.invalid/privacy' },
  };

  function Panel() {
    return (
      <PanelSection title="Store">
        <PanelSelect label="Store answer" state={answer} choices={ANSWERS} />
        <button onClick={controls.approvePendingPurchases}>Approve pending payments</button>
        <button onClick={controls.expireSubscriptions}>Expire the subscription</button>
        <button onClick={controls.refundLastPurchase}>Refund the last purchase</button>
        <button onClick={controls.replayTransactions}>Replay transactions</button>
      </PanelSection>
    );
  }

  return { ports, controls, Panel };
}
