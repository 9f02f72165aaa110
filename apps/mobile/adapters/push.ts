import type { NotificationContent, NotificationTarget, PushToken } from '@headgate/domain';

/** `requestable` can be granted in a system dialog; `blocked` only in the system settings. */
export type PushPermission = 'granted' | 'requestable' | 'blocked';

export interface PushGateway {
  getPermission: () => Promise<PushPermission>;
  /** Shows the system dialog, or opens the system settings if the permission is blocked. */
  requestPermission: () => Promise<void>;
  /** Resolves to null if the device has no token. It may stay pending while the phone is offline. */
  register: () => Promise<PushToken | null>;
  /** Invalidates the device token and dismisses every notification. */
  unregister: () => Promise<void>;
  presentNotification: (content: NotificationContent) => Promise<void>;
  dismissNotification: (id: string) => Promise<void>;
  /** Calls `listener` once per tap, also for the tap that started the app. Returns the unsubscribe function. */
  onOpen: (listener: (target: NotificationTarget) => void) => () => void;
  /** A relayed push that arrives in the foreground is shown only if `shouldPresent` resolves to true. */
  setForegroundFilter: (shouldPresent: (eventId: string) => Promise<boolean>) => void;
}

export interface PushAdapters {
  pushGateway: PushGateway;
}
