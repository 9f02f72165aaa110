import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useAppNavigation } from '@/navigation/types';

/** In full screen the screen rotates with the phone, and going back returns to the normal view. */
export function useFullScreen(): [boolean, (isFullScreen: boolean) => void] {
  const navigation = useAppNavigation();
  const { setRotationAllowed } = useAdapters();
  const [isFullScreen, setIsFullScreen] = useState(false);

  usePreventRemove(isFullScreen, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? setIsFullScreen(false) : navigation.dispatch(action),
  );
  // A notification can open another screen on top of this one.
  useEffect(() => navigation.addListener('blur', () => setIsFullScreen(false)), [navigation]);
  useEffect(() => {
    if (!isFullScreen) return undefined;
    function applyMode(isEnabled: boolean): void {
      // On iOS, dragging the joystick to the right would be a back swipe.
      navigation.setOptions({ gestureEnabled: !isEnabled });
      void setRotationAllowed(isEnabled);
    }
    applyMode(true);
    return () => applyMode(false);
  }, [isFullScreen, navigation, setRotationAllowed]);

  return [isFullScreen, setIsFullScreen];
}
