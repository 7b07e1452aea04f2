import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppNavigation } from './routes';

/** Opens a project directly above the Library and closes every other screen, so that one editor exists at most. */
export function useOpenEditor(): (projectId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (projectId) =>
      navigation.dispatch(({ routes: [library] }) =>
        CommonActions.reset({
          index: 1,
          routes: [
            { name: 'Library', key: library?.key },
            { name: 'Editor', params: { projectId } },
          ],
        }),
      ),
    [navigation],
  );
}
