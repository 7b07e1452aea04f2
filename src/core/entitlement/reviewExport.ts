import { fail, succeed, type Result } from '../basics/Result';
import type { Project } from '../project/Project';
import { findLocks, type Lock } from './findLocks';
import { TIER_LIMITS, type Tier } from './tiers';

export interface ExportReviewRequest {
  /** Every item in it counts, so pass the result of `omitParkedItems`. */
  readonly project: Project;
  /** The length of the project's video. */
  readonly durationS: number;
  readonly tier: Tier;
  /** HD credits that are neither spent nor reserved, the free one included. */
  readonly hdCreditCount: number;
}

/** The terms on which an export was allowed. Plain JSON. */
export interface ExportGrant {
  readonly tier: Tier;
  readonly usesHdCredit: boolean;
}

export type ExportDenial =
  /** A purchase would allow the export. `locks` omits the resolution when an HD credit covers it. */
  | { readonly kind: 'locked'; readonly locks: readonly Lock[] }
  /** No tier allows a video this long. */
  | { readonly kind: 'tooLong'; readonly maxDurationS: number };

/** Decides whether a project may be exported. An HD credit lifts the resolution limit and nothing else. */
export function reviewExport(request: ExportReviewRequest): Result<ExportGrant, ExportDenial> {
  const { project, durationS, tier, hdCreditCount } = request;
  const { maxDurationS } = TIER_LIMITS.pro;
  if (durationS > maxDurationS) return fail({ kind: 'tooLong', maxDurationS });

  const allLocks = findLocks(project, durationS, tier);
  const locks = hdCreditCount > 0 ? allLocks.filter(({ kind }) => kind !== 'resolution') : allLocks;
  if (locks.length > 0) return fail({ kind: 'locked', locks });
  return succeed({ tier, usesHdCredit: allLocks.length > 0 });
}
