import { Button } from '@mantine/core';
import { type ReactNode, useRef } from 'react';
import { Outlet, ScrollRestoration, useLocation, useParams } from 'react-router';
import { DialogProvider } from '@/contexts/DialogContext';
import { DistrictProvider } from '@/contexts/SessionContext';
import { useSelectedDistrict } from '@/hooks/useSelectedDistrict';
import { NotFoundPage } from '@/pages/NotFoundPage';
import { PORTAL_TARGET_ID } from '@/theme/theme';
import { AccountMenu } from './AccountMenu';
import { DistrictMenu } from './DistrictMenu';
import classes from './layout.module.css';
import { Logo } from './Logo';
import { NavigationLinks } from './NavigationLinks';

export function ConsoleLayout(): ReactNode {
  const { pathname } = useLocation();
  const { districtId } = useParams();
  const district = useSelectedDistrict();
  const mainRef = useRef<HTMLElement>(null);
  return (
    <>
      <div className={classes.shell}>
        <header className={classes.sidebar}>
          <Button className={classes.skipLink} pos="fixed" top={8} onClick={() => mainRef.current?.focus()}>
            Skip to content
          </Button>
          <Logo />
          {district && <DistrictMenu district={district} />}
          <NavigationLinks districtId={district?.id} />
          <DialogProvider>
            <AccountMenu />
          </DialogProvider>
        </header>
        <main ref={mainRef} tabIndex={-1} className={classes.main}>
          <DistrictProvider value={district ?? null}>
            {/* The key closes a dialog when its page is left. */}
            <DialogProvider key={pathname}>
              {districtId && districtId !== district?.id ? <NotFoundPage /> : <Outlet />}
            </DialogProvider>
          </DistrictProvider>
        </main>
      </div>
      <div id={PORTAL_TARGET_ID} />
      <ScrollRestoration />
    </>
  );
}
