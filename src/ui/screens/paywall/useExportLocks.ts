import { useAtomValue } from 'jotai';
import type { Lock } from '../../../core/entitlement/findLocks';
import { reviewExport } from '../../../core/entitlement/reviewExport';
import { useFlows } from '../../shell/useFlows';

/** The locks that stop the open project from being exported; empty when no project is open. */
export function useExportLocks(): readonly Lock[] {
  const { editor, purchases } = useFlows();
  const project = useAtomValue(editor.projectAtom);
  const storyboard = useAtomValue(editor.storyboardAtom);
  const tier = useAtomValue(purchases.tierAtom);
  const hdCreditCount = useAtomValue(purchases.hdCreditsAtom).availableCount;
  if (!project || !storyboard) return [];
  const review = reviewExport({ project, durationS: storyboard.timeline.durationS, tier, hdCreditCount });
  return !review.ok && review.failure.kind === 'locked' ? review.failure.locks : [];
}
