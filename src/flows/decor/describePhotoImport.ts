import { TIER_LIMITS } from '../../core/entitlement/tiers';
import type { MessageKey } from '../../core/language/Catalogue';
import type { Notice } from '../createNotices';

interface PhotoImportOutcome {
  readonly addedCount: number;
  readonly unreadableCount: number;
  readonly isOverLimit: boolean;
  readonly hasSpread?: boolean;
  readonly hasOutsideTrim?: boolean;
  readonly isVideoTooShort?: boolean;
}

export const PHOTO_LIMIT_NOTICE: Notice = {
  tone: 'error',
  messageKey: 'decor.import.limit',
  hintKey: 'decor.import.limit.hint',
  parameters: { max: TIER_LIMITS.pro.maxItemCounts.photo },
};

function getPlacementHintKey(outcome: PhotoImportOutcome): MessageKey | null {
  if (outcome.isVideoTooShort) return 'decor.parked.tooManyPhotos';
  if (outcome.hasOutsideTrim) return 'decor.import.parked.hint';
  return outcome.hasSpread ? 'decor.import.spread.hint' : null;
}

/** The most important thing to tell the user; null when every photo shows where it was taken. */
export function describePhotoImport(outcome: PhotoImportOutcome): Notice | null {
  const { addedCount, unreadableCount, isOverLimit } = outcome;
  if (isOverLimit && unreadableCount === 0) return PHOTO_LIMIT_NOTICE;
  if (unreadableCount > 0) {
    const isRestAdded = addedCount > 0 && !isOverLimit;
    return {
      tone: 'error',
      messageKey: 'decor.import.unreadable',
      hintKey: isRestAdded ? 'decor.import.unreadable.partial.hint' : 'decor.import.unreadable.hint',
      parameters: { count: unreadableCount },
    };
  }
  const hintKey = getPlacementHintKey(outcome);
  if (!hintKey) return null;
  return {
    tone: 'info',
    messageKey: 'decor.import.added',
    hintKey,
    parameters: { count: addedCount },
  };
}
