import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import enginePage from '../../../generated/enginePage.json';
import type { EngineHostProps } from '../../../ports/EngineEndpoint';

/** The page's origin. WebCodecs needs a secure one, and the tile cache is stored under it. Nothing is fetched from it. */
const BASE_URL = 'https://localhost/';
const SOURCE = { html: enginePage.html, baseUrl: BASE_URL };

export function WebViewEngineHost({ endpoint }: EngineHostProps) {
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
      source={SOURCE}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
      onMessage={({ nativeEvent }) => endpoint.receiveMessage(nativeEvent.data)}
      onContentProcessDidTerminate={replaceWebView}
      onRenderProcessGone={replaceWebView}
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
