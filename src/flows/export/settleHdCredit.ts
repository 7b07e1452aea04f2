import type { ExportRecord } from '../../ports/ExportRecord';
import type { PurchasesFlow } from '../purchases/PurchasesFlow';

/** The video is finished at a lower resolution than was chosen, because the encoder refused that one. */
export function isResolutionReduced(record: ExportRecord): boolean {
  return record.state === 'done' && Math.min(record.size.widthPx, record.size.heightPx) < record.res;
}

/** Takes the reserved credit if `record` delivered an HD video, and returns it otherwise. It is idempotent. */
export async function settleHdCredit(purchases: PurchasesFlow, record: ExportRecord): Promise<void> {
  if (!record.grant.usesHdCredit) return;
  if (record.state === 'done' && !isResolutionReduced(record)) await purchases.takeHdCredit(record.id);
  else purchases.releaseHdCredit(record.id);
}
