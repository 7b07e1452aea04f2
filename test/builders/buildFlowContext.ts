import { atom, createStore } from 'jotai/vanilla';
import type { Tier } from '../../src/core/entitlement/tiers';
import { createNotices } from '../../src/flows/createNotices';
import { createEditorFlow } from '../../src/flows/editor/createEditorFlow';
import { createEngines } from '../../src/flows/engineClient/createEngines';
import type { FlowContext } from '../../src/flows/FlowContext';
import { createLibraryFlow } from '../../src/flows/library/createLibraryFlow';
import type { PurchasesFlow } from '../../src/flows/purchases/PurchasesFlow';
import { createSettingsFlow } from '../../src/flows/settings/createSettingsFlow';
import type { BasePorts } from '../../src/ports/BasePorts';
import type { Ports } from '../../src/ports/Ports';

type CreatePurchases = (
  context: Pick<FlowContext, 'ports' | 'store' | 'notices' | 'isOnlineAtom'>,
) => PurchasesFlow;

const createFreePurchases: CreatePurchases = () =>
  ({ tierAtom: atom<Tier>('free'), start: async () => {} }) as unknown as PurchasesFlow;

/** A started `FlowContext` over the ports that a test needs. A second call with the same ports is a restart. */
export async function buildFlowContext(
  testPorts: BasePorts & Partial<Ports>,
  createPurchases = createFreePurchases,
): Promise<FlowContext> {
  const ports = testPorts as Ports;
  const store = createStore();
  const isOnlineAtom = atom(await ports.network.isOnline());
  ports.network.subscribe((isOnline) => store.set(isOnlineAtom, isOnline));
  const base = { ports, store, isOnlineAtom, engines: createEngines(ports), notices: createNotices(store) };
  const settings = createSettingsFlow(base);
  const purchases = createPurchases(base);
  const library = createLibraryFlow({ ...base, settings, purchases });
  const editor = createEditorFlow({ ...base, settings, purchases, library });
  await settings.start();
  await purchases.start();
  await library.start();
  return { ...base, settings, purchases, library, editor };
}
