import type { NotificationContent, NotificationTarget } from '@headgate/domain';
import type { PushPermission } from '@/adapters/push';
import { createStore } from '@/utils/store';

const STATE_KEY = 'preview.push';

/** What a phone's operating system holds. The app's frame and the dev panel share it through localStorage. */
export interface PushSystemState {
  permission: PushPermission;
  /** Newest first. Unlike a phone it keeps duplicates, so that they can be seen. */
  tray: NotificationContent[];
  /** A tap that the app has not received yet. */
  openedTarget: NotificationTarget | null;
}

function readState(): PushSystemState {
  const storedState = JSON.parse(localStorage.getItem(STATE_KEY) ?? '{}') as Partial<PushSystemState>;
  return { permission: 'granted', tray: [], openedTarget: null, ...storedState };
}

export const pushSystemStore = createStore(readState());

addEventListener('storage', ({ key }) => {
  if (key === STATE_KEY) pushSystemStore.setValue(readState());
});

export function updatePushSystem(changes: Partial<PushSystemState>): void {
  localStorage.setItem(STATE_KEY, JSON.stringify({ ...readState(), ...changes }));
  pushSystemStore.setValue(readState());
}

export function addToTray(content: NotificationContent): void {
  updatePushSystem({ tray: [content, ...readState().tray] });
}

export function removeFromTray(id: string): void {
  updatePushSystem({ tray: readState().tray.filter((content) => content.id !== id) });
}

export function tapNotification({ id, target }: NotificationContent): void {
  removeFromTray(id);
  updatePushSystem({ openedTarget: target });
}
