import type { BadgePurpose } from '../../../../core/project/athleteEdits';
import { useAppNavigation } from '../../../shell/routes';
import { useFlows } from '../../../shell/useFlows';

/** Returns the function that opens the photo picker and then the crop editor. */
export function useChooseBadge(purpose: BadgePurpose): () => void {
  const { athlete } = useFlows();
  const navigation = useAppNavigation();

  async function chooseBadge(): Promise<void> {
    const photo = await athlete.pickBadgePhoto();
    if (photo && navigation.isFocused()) navigation.navigate('CropEditor', { photo, purpose });
  }

  return () => void chooseBadge();
}
