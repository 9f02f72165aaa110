import type { NotificationTarget } from '@headgate/domain';
import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '@/components/ui/Toast';
import { useDistrict, useProfile, useSession } from '@/contexts/SessionContext';
import type { StackParams } from '@/navigation/types';
import { pendingTargetStore } from '@/services/pushState';
import { getErrorBody } from '@/services/requestError';
import { useStore } from '@/utils/store';

type Navigation = NavigationContainerRef<StackParams>;

function showTarget(navigation: Navigation, { eventId }: NotificationTarget): void {
  if (eventId) navigation.navigate('EventDetail', { eventId });
  else navigation.navigate('Tabs', { screen: 'Events' }, { pop: true });
}

/** Closes the stacked screens, so that a form can ask about unsaved input. Returns the cancel function. */
function closeScreens(navigation: Navigation, onClosed: () => void): (() => void) | undefined {
  const hasStackedScreens = (): boolean => (navigation.getRootState()?.index ?? 0) > 0;
  if (!hasStackedScreens()) {
    onClosed();
    return undefined;
  }
  const unsubscribe = navigation.addListener('state', () => {
    if (!hasStackedScreens()) onClosed();
  });
  navigation.dispatch(StackActions.popToTop());
  return unsubscribe;
}

/** Opens the target of a tapped notification. `navigation` is null until the navigator is ready. */
export function useNotificationNavigation(navigation: Navigation | null): void {
  const { selectDistrict, refreshProfile } = useSession();
  const districtId = useDistrict().id;
  const target = useStore(pendingTargetStore);
  const isDistrictKnown = useProfile().districts.some(({ id }) => id === target?.districtId);
  const [recheckedTarget, setRecheckedTarget] = useState<NotificationTarget | null>(null);

  useEffect(() => {
    if (!navigation || !target) return undefined;
    if (target.districtId === districtId) {
      pendingTargetStore.setValue(null);
      showTarget(navigation, target);
      // The stored session may have been revoked while the app was closed; the target then awaits the sign-in.
      refreshProfile().catch((error: unknown) => {
        if (getErrorBody(error)?.code === 'UNAUTHENTICATED') pendingTargetStore.setValue(target);
      });
    } else if (isDistrictKnown) {
      return closeScreens(navigation, () => selectDistrict(target.districtId));
    } else if (recheckedTarget === target) {
      pendingTargetStore.setValue(null);
      showToast('That event is not in one of your districts.', 'warning');
    } else {
      // The user may have joined the district since the profile was stored.
      void Promise.allSettled([refreshProfile()]).then(() => setRecheckedTarget(target));
    }
    return undefined;
  }, [navigation, target, districtId, isDistrictKnown, recheckedTarget, selectDistrict, refreshProfile]);
}
