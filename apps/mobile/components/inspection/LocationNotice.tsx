import { MAX_CHECK_IN_DISTANCE_M } from '@headgate/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import type { LocationAccess } from '@/adapters/inspection';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useLocationAccess } from '@/hooks/useLocation';

const causeMessages: Record<Exclude<LocationAccess, 'granted'>, string> = {
  undetermined: 'Allow location to check in.',
  denied: 'Location is not allowed for Headgate.',
  approximate: 'Precise location is off for Headgate.',
  disabled: 'Location is turned off on this phone.',
};

/** Explains why check-ins need the location, and leads to where it is allowed; renders nothing once it is. */
export function LocationNotice(): ReactNode {
  const { locationProvider } = useAdapters();
  const { data: access, refetch } = useLocationAccess();
  if (!access || access === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon={MapPinOff}
      message={`${causeMessages[access]} It confirms that you are within ${MAX_CHECK_IN_DISTANCE_M} m of a point, and records your track until you submit.`}
    >
      {access === 'undetermined' ? (
        <Button
          label="Allow location"
          isCompact
          onPress={() => void locationProvider.requestPermission().then(() => refetch())}
        />
      ) : (
        <Button
          label="Open settings"
          variant="secondary"
          isCompact
          onPress={() => void locationProvider.openSettings(access)}
        />
      )}
    </Notice>
  );
}
