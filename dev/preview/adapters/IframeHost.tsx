import { type ReactNode, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import type { WebViewHostProps } from '@/adapters';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (json) => parent.postMessage({ json }, '*') }</script>`;

export function IframeHost({ ref, html, label, onMessage }: WebViewHostProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const sourceDocument = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (json) => frameRef.current?.contentWindow?.postMessage(json, '*') }),
    [],
  );
  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<{ json?: string }>): void {
      if (source === frameRef.current?.contentWindow && data.json) onMessage(data.json);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      srcDoc={sourceDocument}
      allow="autoplay"
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
