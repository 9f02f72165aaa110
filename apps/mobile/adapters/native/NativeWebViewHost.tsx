import { type ReactNode, useImperativeHandle, useReducer, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewHostProps } from '@/adapters';

export function NativeWebViewHost({ ref, html, baseUrl, label, onMessage }: WebViewHostProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  // The system may kill the page's process. A new WebView posts `ready` again and gets the full state.
  const [generation, remountWebView] = useReducer((count: number) => count + 1, 0);
  useImperativeHandle(ref, () => ({ postMessage: (json) => webViewRef.current?.postMessage(json) }), []);

  return (
    <WebView
      key={generation}
      ref={webViewRef}
      accessibilityLabel={label}
      source={{ html, baseUrl }}
      originWhitelist={['*']}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={remountWebView}
      onContentProcessDidTerminate={remountWebView}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      bounces={false}
      overScrollMode="never"
      nestedScrollEnabled
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { flex: 1, backgroundColor: 'transparent' } });
