import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useAdapters } from '@/contexts/AdaptersContext';
import { enableNotifications, permissionStore } from '@/services/pushState';
import { useStore } from '@/utils/store';

/** Renders nothing while the phone allows notifications. */
export function PermissionBanner(): ReactNode {
  const { pushGateway } = useAdapters();
  const permission = useStore(permissionStore);
  if (permission === null || permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message="Notifications are off"
      actionLabel="Turn on"
      onPress={() => void enableNotifications(pushGateway)}
    />
  );
}
