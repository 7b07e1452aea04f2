import type { Atom } from 'jotai/vanilla';
import type { Entitlement } from '../../core/entitlement/Entitlement';
import type { Product } from '../../core/entitlement/products';
import type { Tier } from '../../core/entitlement/tiers';
import type { LegalUrls } from '../../ports/PurchasePorts';
import type { ExportAuthorizer } from './createExportAuthorizer';

export type Catalog =
  | { readonly state: 'loading' | 'unavailable' }
  | { readonly state: 'ready'; readonly products: readonly Product[] };

/** How a request that the user made of the store ended. */
export type StoreOutcome =
  'purchased' | 'pending' | 'restored' | 'nothingToRestore' | 'opened' | 'cancelled' | 'unavailable';

export interface PurchasesFlow extends ExportAuthorizer {
  readonly entitlementAtom: Atom<Entitlement>;
  readonly tierAtom: Atom<Tier>;
  readonly catalogAtom: Atom<Catalog>;
  readonly legalUrls: LegalUrls;
  /** Resolves once the saved entitlement is loaded; the store is then consulted in the background. */
  readonly start: () => Promise<void>;
  readonly loadCatalog: () => Promise<void>;
  readonly buyProduct: (product: Product) => Promise<StoreOutcome>;
  readonly restorePurchases: () => Promise<StoreOutcome>;
  readonly manageSubscription: () => Promise<StoreOutcome>;
  /** Null outside a free trial. */
  readonly getTrialDaysLeft: () => number | null;
}
