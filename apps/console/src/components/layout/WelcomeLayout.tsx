import type { PropsWithChildren, ReactNode } from 'react';
import classes from './layout.module.css';
import { Logo } from './Logo';

export function WelcomeLayout({ children }: PropsWithChildren): ReactNode {
  return (
    <main className={classes.welcome}>
      <Logo />
      {children}
    </main>
  );
}
