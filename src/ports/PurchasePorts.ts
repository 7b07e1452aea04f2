import type { Billing } from './Billing';

/** The publisher's pages, which both stores require beside a subscription offer. Null hides the link. */
export interface LegalUrls {
  readonly terms: string | null;
  readonly privacy: string | null;
}

export interface PurchasePorts {
  readonly billing: Billing;
  readonly legalUrls: LegalUrls;
}
