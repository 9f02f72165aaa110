import { createSafeContext } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { type Blocker, useBlocker } from 'react-router';

const [ControlsProvider, useControls] = createSafeContext<{
  blocker: Blocker;
  setIsActive: (isActive: boolean) => void;
}>('useNavigationBlocker requires a BlockerProvider');

/** Holds the router's only blocker. Keep it outside `Activity`: `useBlocker` registers twice when shown again. */
export function BlockerProvider({ children }: PropsWithChildren): ReactNode {
  const [isActive, setIsActive] = useState(false);
  const blocker = useBlocker(({ historyAction }) => isActive && historyAction === 'POP');
  useWindowEvent('beforeunload', (event) => isActive && event.preventDefault());
  useEffect(() => {
    if (!isActive) blocker.reset?.();
  }, [isActive, blocker]);
  return <ControlsProvider value={{ blocker, setIsActive }}>{children}</ControlsProvider>;
}

/** While `isActive`, blocks Back and Forward, and makes the browser confirm a reload or closing the tab. */
export function useNavigationBlocker(isActive: boolean): Blocker {
  const { blocker, setIsActive } = useControls();
  useEffect(() => {
    setIsActive(isActive);
    return () => setIsActive(false);
  }, [isActive, setIsActive]);
  return blocker;
}
