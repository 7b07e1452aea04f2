import { useAtomValue } from 'jotai';
import { useFlows } from '../../shell/useFlows';

/** The project in the editor. Only for the editor's own parts and for screens that are stacked above it. */
export function useOpenProject() {
  const { editor, purchases } = useFlows();
  const loaded = useAtomValue(editor.loadedProjectAtom);
  const storyboard = useAtomValue(editor.storyboardAtom);
  const tier = useAtomValue(purchases.tierAtom);
  if (!loaded || !storyboard) throw new Error('useOpenProject was called while no project is open');
  return { ...loaded, storyboard, tier, applyEdit: editor.applyEdit };
}
