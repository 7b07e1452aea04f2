import { useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { useEffect, useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Spinner } from '../../kit/Spinner';
import { COLORS } from '../../kit/tokens';
import type { ScreenProps } from '../../shell/routes';
import { useFlows } from '../../shell/useFlows';
import { AdvancedTools } from './AdvancedTools';
import { EditorHeader } from './EditorHeader';
import { PreviewStage } from './preview/PreviewStage';
import { Transport } from './preview/Transport';
import { SaveFailureBanner } from './SaveFailureBanner';
import { SimpleTools } from './SimpleTools';

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const { projectId } = route.params;
  const { editor } = useFlows();
  const modeAtom = useMemo(
    () => selectAtom(editor.projectAtom, (project) => (project?.id === projectId ? project.mode : null)),
    [editor, projectId],
  );
  const mode = useAtomValue(modeAtom);

  useEffect(() => {
    void editor.openProject(projectId).then((isOpen) => {
      if (!isOpen) navigation.popToTop();
    });
    return () => editor.closeProject(projectId);
  }, [editor, navigation, projectId]);

  useEffect(() => navigation.addListener('blur', editor.preview.pause), [editor, navigation]);

  if (mode === null) {
    return (
      <View style={[styles.screen, styles.loading]}>
        <Spinner />
      </View>
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
        <EditorHeader />
        <SaveFailureBanner />
        <PreviewStage />
        <Transport />
        {mode === 'simple' ? <SimpleTools /> : <AdvancedTools />}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  loading: { justifyContent: 'center' },
});
