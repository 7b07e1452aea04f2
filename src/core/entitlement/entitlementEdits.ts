import { hasSpentCreditOn, listUnspentCredits, type Entitlement } from './Entitlement';
import { findBestPlan, getPlanProductId, type ProductId } from './products';

/** Every edit is idempotent. */
export type EntitlementEdit = (entitlement: Entitlement) => Entitlement;

/** `ownedProductIds` is the store's complete list, so a plan that it lacks has expired or been refunded. */
export function setOwnedProducts(ownedProductIds: readonly ProductId[]): EntitlementEdit {
  const plan = findBestPlan(ownedProductIds);
  return (entitlement) =>
    plan === entitlement.plan ? entitlement : { ...entitlement, plan, trialEndMs: null };
}

export function addProProduct(productId: ProductId): EntitlementEdit {
  return (entitlement) => {
    const knownProductIds = entitlement.plan === 'none' ? [] : [getPlanProductId(entitlement.plan)];
    return setOwnedProducts([...knownProductIds, productId])(entitlement);
  };
}

export function addCredit(transactionId: string): EntitlementEdit {
  return (entitlement) =>
    entitlement.hdCredits.some(({ id }) => id === transactionId)
      ? entitlement
      : { ...entitlement, hdCredits: [...entitlement.hdCredits, { id: transactionId, exportId: null }] };
}

/** A spent credit stays, so that its refund never takes away another credit. */
export function removeUnspentCredit(transactionId: string): EntitlementEdit {
  return (entitlement) => ({
    ...entitlement,
    hdCredits: entitlement.hdCredits.filter(({ id, exportId }) => id !== transactionId || exportId !== null),
  });
}

export function spendCredit(exportId: string): EntitlementEdit {
  return (entitlement) => {
    if (hasSpentCreditOn(entitlement, exportId)) return entitlement;
    // No credit is left when it was refunded during the export. The entry keeps a later purchase from being charged.
    const id = listUnspentCredits(entitlement)[0]?.id ?? `refunded:${exportId}`;
    const otherCredits = entitlement.hdCredits.filter((credit) => credit.id !== id);
    return { ...entitlement, hdCredits: [...otherCredits, { id, exportId }] };
  };
}
