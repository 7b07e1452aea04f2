import type { LegalUrls, PurchasePorts } from '../../../ports/PurchasePorts';
import { createBilling } from './createBilling';

export function createPurchasePorts(legalUrls: LegalUrls): PurchasePorts {
  return { billing: createBilling(), legalUrls };
}
