/** First message of every page. The host sends nothing before it, and the full state after it. */
export interface ReadyMessage {
  type: 'ready';
}

declare global {
  interface Window {
    /** Injected by the `WebViewHost` adapter. */
    ReactNativeWebView: { postMessage: (json: string) => void };
  }
}

/** Page side of the message channel. Returns the function that posts to the host. */
export function connectToHost<HostMessage, PageMessage>(
  onMessage: (message: HostMessage) => void,
): (message: PageMessage | ReadyMessage) => void {
  const postToHost = (message: PageMessage | ReadyMessage): void =>
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
  // Android dispatches on `document` and iOS on `window`; the capture phase on `window` sees both.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<string>) => onMessage(JSON.parse(data) as HostMessage),
    true,
  );
  window.addEventListener('load', () => postToHost({ type: 'ready' }));
  return postToHost;
}
