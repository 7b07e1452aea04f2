import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useAppNavigation } from '../../shell/routes';
import { useFlows } from '../../shell/useFlows';

/** Opens the Import sheet for an import that began outside it, when a file was shared to the app. */
export function SharedFileListener() {
  const navigation = useAppNavigation();
  const hasImport = useAtomValue(useFlows().importing.stateAtom).phase !== 'idle';
  useEffect(() => {
    if (hasImport) navigation.navigate('Import');
  }, [hasImport, navigation]);
  return null;
}
