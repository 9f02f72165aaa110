import {
  type Credentials,
  type District,
  hasPermission,
  type Permission,
  type Profile,
} from '@headgate/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import type { TokenStore } from '@/adapters';
import { showToast } from '@/components/ui/Toast';
import { fetchProfile, logIn, logOut } from '@/services/accountApi';
import { setApiSession } from '@/services/apiClient';
import { deleteStoredCache } from '@/services/queryCache';
import { restoreServerClock } from '@/services/serverClock';
import { loadSession, saveSession, type Session } from '@/services/sessionStorage';
import { useAdapters } from './AdaptersContext';
import { useRequiredContext } from './useRequiredContext';

interface SessionActions {
  restoreSession: () => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: () => void;
  selectDistrict: (districtId: string) => void;
  /** Picks up a changed role or district list. */
  refreshProfile: () => Promise<void>;
}

const SessionContext = createContext<(SessionActions & { session: Session | null }) | null>(null);

/** Keeps `districtId` if the user still belongs to it; a single district needs no choice. */
function createSession(token: string, profile: Profile, districtId: string | null): Session {
  const { districts } = profile;
  const district = districts.length === 1 ? districts[0] : districts.find(({ id }) => id === districtId);
  return { token, profile, districtId: district?.id ?? null };
}

function createSessionActions(
  tokenStore: TokenStore,
  onChange: (session: Session | null) => void,
): SessionActions {
  let current: Session | null = null;

  function activateSession(session: Session | null): void {
    current = replaceEqualDeep(current, session);
    setApiSession(current && { ...current, onUnauthenticated });
    onChange(current);
  }

  function storeSession(session: Session | null): void {
    activateSession(session);
    void saveSession(tokenStore, session);
    if (!session) void deleteStoredCache();
  }

  function onUnauthenticated(): void {
    storeSession(null);
    showToast('You were signed out. Sign in again.', 'warning');
  }

  return {
    async restoreSession() {
      await restoreServerClock();
      // A session that cannot be read, for example after the keystore was reset, needs a new sign-in.
      activateSession(await loadSession(tokenStore).catch(() => null));
    },
    async signIn(credentials) {
      const { token, user, districts } = await logIn(credentials);
      storeSession(createSession(token, { ...user, districts }, null));
    },
    signOut() {
      // Signing out works offline too; the token then expires unused.
      if (current) void Promise.allSettled([logOut(current.token)]);
      storeSession(null);
    },
    selectDistrict: (districtId) =>
      current && storeSession(createSession(current.token, current.profile, districtId)),
    async refreshProfile() {
      const profile = await fetchProfile();
      if (current?.profile.id === profile.id)
        storeSession(createSession(current.token, profile, current.districtId));
    },
  };
}

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { tokenStore } = useAdapters();
  const [session, setSession] = useState<Session | null>();
  const [actions] = useState(() => createSessionActions(tokenStore, setSession));
  useEffect(() => void actions.restoreSession(), [actions]);
  const value = useMemo(() => (session === undefined ? null : { ...actions, session }), [actions, session]);
  return value && <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionActions & { session: Session | null } {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useProfile(): Profile {
  const { session } = useSession();
  if (!session) throw new Error('useProfile requires a signed-in user');
  return session.profile;
}

export function useDistrict(): District {
  const { session } = useSession();
  const district = session?.profile.districts.find(({ id }) => id === session.districtId);
  if (!district) throw new Error('useDistrict requires a selected district');
  return district;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useProfile().role, permission);
}
