import { atom, type Atom } from 'jotai/vanilla';
import type { Result } from '../../core/basics/Result';
import { getTier, INITIAL_ENTITLEMENT, type Entitlement } from '../../core/entitlement/Entitlement';
import type { EntitlementEdit } from '../../core/entitlement/entitlementEdits';
import type { Tier } from '../../core/entitlement/tiers';
import type { DiskFull } from '../../ports/FileStore';
import type { FlowContext } from '../FlowContext';

const RECORD_KEY = 'entitlement';

export interface EntitlementStore {
  readonly entitlementAtom: Atom<Entitlement>;
  readonly tierAtom: Atom<Tier>;
  loadEntitlement(): Promise<void>;
  /** The edit takes effect at once, even if saving it then fails. */
  applyEdit(edit: EntitlementEdit): Promise<Result<void, DiskFull>>;
}

export function createEntitlementStore({
  ports,
  store,
}: Pick<FlowContext, 'ports' | 'store'>): EntitlementStore {
  const entitlementAtom = atom(INITIAL_ENTITLEMENT);
  return {
    entitlementAtom,
    tierAtom: atom((get) => getTier(get(entitlementAtom))),
    async loadEntitlement() {
      store.set(
        entitlementAtom,
        (await ports.storage.readRecord<Entitlement>(RECORD_KEY)) ?? INITIAL_ENTITLEMENT,
      );
    },
    applyEdit(edit) {
      store.set(entitlementAtom, edit);
      return ports.storage.writeRecord(RECORD_KEY, store.get(entitlementAtom));
    },
  };
}
