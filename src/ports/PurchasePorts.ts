// SKELETON
export interface PurchasePorts {}
