import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface DiscardGuard {
  /** Must be rendered by the screen. */
  discardSheet: ReactNode;
  /** Call it before navigating away after a successful save. */
  allowLeaving: () => void;
}

/** Asks before a form with unsaved input is left, by any button or gesture. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) =>
    isLeavingAllowed.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  return {
    allowLeaving: () => void (isLeavingAllowed.current = true),
    discardSheet: blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        message="Anything that is not saved will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
