import { type RefObject, useCallback, useRef, useState } from 'react';
import type { WebViewHandle } from '@/adapters';
import { getApiUrl } from '@/services/apiClient';

interface WebViewChannel<HostMessage> {
  /** Spread onto the `WebViewHost` adapter. */
  hostProps: { ref: RefObject<WebViewHandle | null>; baseUrl: string; onMessage: (json: string) => void };
  /** Changes identity whenever the page has loaded, so effects that depend on it resend their state. */
  postToPage: (message: HostMessage) => void;
}

/** Host side of the message channel to a page in `webviews/`. */
export function useWebViewChannel<HostMessage, PageMessage extends { type: string }>(
  onPageMessage: (message: PageMessage) => void,
): WebViewChannel<HostMessage> {
  const ref = useRef<WebViewHandle>(null);
  const [loadCount, setLoadCount] = useState(0);

  function onMessage(json: string): void {
    const message = JSON.parse(json) as PageMessage;
    if (message.type === 'ready') setLoadCount((count) => count + 1);
    else onPageMessage(message);
  }

  const postToPage = useCallback(
    (message: HostMessage) => {
      if (loadCount > 0) ref.current?.postMessage(JSON.stringify(message));
    },
    [loadCount],
  );
  return { hostProps: { ref, baseUrl: getApiUrl('/'), onMessage }, postToPage };
}
