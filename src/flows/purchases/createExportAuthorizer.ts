import { atom, type Atom, type Store } from 'jotai/vanilla';
import type { Result } from '../../core/basics/Result';
import { FREE_CREDIT_ID, listUnspentCredits } from '../../core/entitlement/Entitlement';
import { spendCredit } from '../../core/entitlement/entitlementEdits';
import { reviewExport, type ExportDenial, type ExportGrant } from '../../core/entitlement/reviewExport';
import type { Project } from '../../core/project/Project';
import type { EntitlementStore } from './createEntitlementStore';

export interface HdCredits {
  /** Neither spent nor reserved; the free credit is included. */
  readonly availableCount: number;
  /** The next HD video is the free one. */
  readonly isNextFree: boolean;
}

export interface ExportRequest {
  readonly exportId: string;
  readonly project: Project;
  readonly durationS: number;
}

export interface ExportAuthorizer {
  readonly hdCreditsAtom: Atom<HdCredits>;
  /** Checks the limits at Start and at Retry, and reserves an HD credit if the export needs one. */
  readonly authorizeExport: (request: ExportRequest) => Result<ExportGrant, ExportDenial>;
  /** Spends the credit of a finished export. Repeating the call for the same `exportId` changes nothing. */
  readonly takeHdCredit: (exportId: string) => Promise<void>;
  /** Ends the reservation of a failed or cancelled export, if it has one. */
  readonly releaseHdCredit: (exportId: string) => void;
}

export function createExportAuthorizer(store: Store, entitlements: EntitlementStore): ExportAuthorizer {
  /** Not saved: a kill fails every unfinished export, which must also return its credit. */
  const reservedExportIdsAtom = atom<readonly string[]>([]);

  const hdCreditsAtom = atom((get): HdCredits => {
    const reservedCount = get(reservedExportIdsAtom).length;
    const credits = listUnspentCredits(get(entitlements.entitlementAtom)).slice(reservedCount);
    return { availableCount: credits.length, isNextFree: credits[0]?.id === FREE_CREDIT_ID };
  });

  function releaseHdCredit(exportId: string): void {
    store.set(reservedExportIdsAtom, (exportIds) => exportIds.filter((id) => id !== exportId));
  }

  return {
    hdCreditsAtom,
    releaseHdCredit,
    authorizeExport({ exportId, project, durationS }) {
      releaseHdCredit(exportId);
      const tier = store.get(entitlements.tierAtom);
      const hdCreditCount = store.get(hdCreditsAtom).availableCount;
      const review = reviewExport({ project, durationS, tier, hdCreditCount });
      if (review.ok && review.value.usesHdCredit) {
        store.set(reservedExportIdsAtom, (exportIds) => [...exportIds, exportId]);
      }
      return review;
    },
    async takeHdCredit(exportId) {
      const saving = entitlements.applyEdit(spendCredit(exportId));
      releaseHdCredit(exportId);
      // A failed save loses nothing, because the export flow repeats this call at every launch.
      await saving;
    },
  };
}
