import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import enginePage from '../../../generated/enginePage.json';
import type { EngineHostProps } from '../../../ports/EngineEndpoint';

interface WebViewEngineHostProps extends EngineHostProps {
  /** The page's origin. WebCodecs needs a secure one, and the tile cache is stored under it. Nothing is fetched from it. */
  readonly baseUrl?: string;
}

export function WebViewEngineHost({ endpoint, baseUrl = 'https://localhost/' }: WebViewEngineHostProps) {
  const webViewRef = useRef<WebView<object>>(null);
  // A WebView whose process has died cannot be reused on Android, so it is replaced.
  const [generation, setGeneration] = useState(0);
  const replaceWebView = () => setGeneration(generation + 1);

  useEffect(() => {
    endpoint.attach((text) => webViewRef.current?.postMessage(text));
    return () => endpoint.detach();
  }, [endpoint, generation]);

  return (
    <WebView<object>
      key={generation}
      ref={webViewRef}
      source={{ html: enginePage.html, baseUrl }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === baseUrl || url === 'about:blank'}
      onMessage={({ nativeEvent }) => endpoint.receiveMessage(nativeEvent.data)}
      onContentProcessDidTerminate={replaceWebView}
      onRenderProcessGone={replaceWebView}
      webviewDebuggingEnabled={__DEV__}
      domStorageEnabled
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      // Android would otherwise scale the video's text with the system's text size.
      textZoom={100}
      minimumFontSize={1}
      containerStyle={styles.container}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  webView: { backgroundColor: 'transparent' },
});
