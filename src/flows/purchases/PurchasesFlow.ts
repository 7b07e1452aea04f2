import type { Atom } from 'jotai/vanilla';
import type { Result } from '../../core/basics/Result';
import type { ExportDenial, ExportGrant } from '../../core/entitlement/reviewExport';
import type { Tier } from '../../core/entitlement/tiers';
import type { Project } from '../../core/project/Project';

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

export interface PurchasesFlow {
  readonly tierAtom: Atom<Tier>;
  readonly hdCreditsAtom: Atom<HdCredits>;
  /** Resolves once the saved entitlement is loaded; the store is then consulted in the background. */
  start(): Promise<void>;
  /** Checks the limits at Start and at Retry, and reserves an HD credit if the export needs one. */
  authorizeExport(request: ExportRequest): Result<ExportGrant, ExportDenial>;
  /** Spends the credit of a finished export. Repeating the call for the same `exportId` changes nothing. */
  takeHdCredit(exportId: string): Promise<void>;
  /** Ends the reservation of a failed or cancelled export, if it has one. Reservations also end with the process. */
  releaseHdCredit(exportId: string): void;
}
