import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAdapters } from '@/contexts/AdaptersContext';
import { enableNotifications, permissionStore } from '@/services/pushState';
import { useStore } from '@/utils/store';

const ANSWERED_KEY = 'headgate.notificationPromptAnswered';

/** Gives the reason for the system's permission dialog, once, after the first sign-in on this phone. */
export function PermissionPrompt(): ReactNode {
  const { pushGateway } = useAdapters();
  const permission = useStore(permissionStore);
  const [isAnswered, setIsAnswered] = useState(true);
  useEffect(() => void AsyncStorage.getItem(ANSWERED_KEY).then((value) => setIsAnswered(value !== null)), []);
  if (isAnswered || permission !== 'requestable') return null;

  function closePrompt(): void {
    setIsAnswered(true);
    void AsyncStorage.setItem(ANSWERED_KEY, 'true');
  }

  return (
    <ConfirmSheet
      title="Get alarms on this phone?"
      message="Headgate can notify you of high water, gate faults and stations that go silent. You choose which under Me."
      confirmLabel="Turn on"
      cancelLabel="Not now"
      onConfirm={() => {
        closePrompt();
        void enableNotifications(pushGateway);
      }}
      onClose={closePrompt}
    />
  );
}
