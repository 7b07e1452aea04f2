import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_800ExtraBold_Italic } from '@expo-google-fonts/archivo/800ExtraBold_Italic';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Provider, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Flows } from '../../flows/createFlows';
import { COLORS, FONTS } from '../kit/tokens';
import { EngineHostContext, EngineView, type EngineHost } from './EngineView';
import { ErrorBoundary } from './ErrorBoundary';
import { FailureScreen } from './FailureScreen';
import { Navigation } from './Navigation';
import { FlowsContext } from './useFlows';

const FONT_SOURCES = {
  [FONTS.regular]: Archivo_400Regular,
  [FONTS.medium]: Archivo_500Medium,
  [FONTS.semiBold]: Archivo_600SemiBold,
  [FONTS.bold]: Archivo_700Bold,
  [FONTS.display]: Archivo_800ExtraBold_Italic,
};

interface AppProps {
  readonly flows: Flows;
  readonly engineHost: EngineHost;
}

export function App({ flows, engineHost }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const startupState = useAtomValue(flows.startupStateAtom, { store: flows.store });
  const isReady = startupState === 'ready' && (areFontsLoaded || fontError !== null);

  useEffect(() => void flows.start(), [flows]);

  return (
    <Provider store={flows.store}>
      <FlowsContext value={flows}>
        <EngineHostContext value={engineHost}>
          <GestureHandlerRootView style={styles.root}>
            <StatusBar style="light" />
            {/* It is covered, not hidden: the system suspends a WebView that is outside the window or has no size. */}
            <View aria-hidden style={styles.backgroundEngine}>
              {isReady && <EngineView client={flows.engines.background} />}
            </View>
            <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
              <ErrorBoundary onError={flows.reportScreenError}>{isReady && <Navigation />}</ErrorBoundary>
              {startupState === 'failed' && <FailureScreen onRetry={() => void flows.start()} />}
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </EngineHostContext>
      </FlowsContext>
    </Provider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
  backgroundEngine: { position: 'absolute', width: 2, height: 2 },
});
