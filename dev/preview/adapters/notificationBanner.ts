import type { NotificationContent } from '@headgate/domain';
import { pushSystemStore, tapNotification } from './fakePushSystem';

const BANNER_DURATION_MS = 5000;
const FRAME_STYLE =
  'position:fixed;top:8px;left:8px;width:calc(100% - 16px);height:78px;z-index:10000;border:0;border-radius:20px;box-shadow:0 8px 28px #0006';
const BANNER_HTML = `<!doctype html><html lang="en"><title>Notification</title>
  <style>
    button { position: fixed; inset: 0; width: 100%; padding: 0 16px; border: 0; background: #33333b; color: #f4f4f6;
      font: 13px/19px system-ui, sans-serif; text-align: left; cursor: pointer }
    button > * { display: block; overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
    small { color: #c9c9d1 }
  </style>
  <button><small>Headgate · now</small><strong></strong><span></span></button>`;

/** The banner has its own frame because, as on a phone, it is not part of the app's view tree. */
function showBanner(content: NotificationContent): HTMLIFrameElement {
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Notification',
    srcdoc: BANNER_HTML,
  });
  frame.style.cssText = FRAME_STYLE;
  frame.addEventListener('load', () => {
    frame.contentDocument?.querySelector('strong')?.append(content.title);
    frame.contentDocument?.querySelector('span')?.append(content.body);
    frame.contentDocument?.addEventListener('click', () => tapNotification(content));
    setTimeout(() => frame.remove(), BANNER_DURATION_MS);
  });
  return document.body.appendChild(frame);
}

/** Briefly shows each notification that enters the tray. */
export function startNotificationBanners(): void {
  let previousTray = pushSystemStore.getValue().tray;
  let banner: HTMLIFrameElement | undefined;
  pushSystemStore.subscribe(() => {
    const { tray } = pushSystemStore.getValue();
    if (tray[0]?.id !== previousTray[0]?.id) banner?.remove();
    if (tray[0] && tray.length > previousTray.length) banner = showBanner(tray[0]);
    previousTray = tray;
  });
}
