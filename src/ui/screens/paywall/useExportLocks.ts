import { useAtomValue } from 'jotai';
import type { Lock } from '../../../core/entitlement/findLocks';
import { reviewExport } from '../../../core/entitlement/reviewExport';
import { omitParkedItems } from '../../../core/project/parkedItems';
import { useFlows } from '../../shell/useFlows';

/** The locks that stop the open project from being exported; empty when no project is open. */
export function useExportLocks(): readonly Lock[] {
  const { editor, purchases } = useFlows();
  const loaded = useAtomValue(editor.loadedProjectAtom);
  const storyboard = useAtomValue(editor.storyboardAtom);
  const tier = useAtomValue(purchases.tierAtom);
  const hdCreditCount = useAtomValue(purchases.hdCreditsAtom).availableCount;
  if (!loaded || !storyboard) return [];
  const { durationS } = storyboard.timeline;
  const project = omitParkedItems(loaded.project, loaded.workout, durationS);
  const review = reviewExport({ project, durationS, tier, hdCreditCount });
  return !review.ok && review.failure.kind === 'locked' ? review.failure.locks : [];
}
