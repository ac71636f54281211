import { ROLES, type Role, type User } from '@hjs/domain/schemas/user';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { create } from 'zustand';

import { secrets } from '@/device/secrets';

import { clearLocalData } from './local-data';

const SESSION_KEY = 'session';

/**
 * The id of the account whose data is on this phone. It also marks the installation: iOS keeps
 * the keychain through a reinstall, but not this, so a session without it is not restored.
 */
const OWNER_KEY = 'owner';

const storedSession = z.object({ token: z.string(), userId: z.string(), role: z.enum(ROLES) });
export type Session = z.infer<typeof storedSession>;

interface SessionState {
  /** `unreadable`: storage failed, so nobody knows yet. `expired`: the server ended the session. */
  status: 'restoring' | 'unreadable' | 'signed-out' | 'expired' | 'signed-in';
  session: Session | null;
}

export const useSessionStore = create<SessionState>(() => ({ status: 'restoring', session: null }));

export const currentSession = () => useSessionStore.getState().session;

export const useUserId = (): string | undefined => useSessionStore((now) => now.session?.userId);
export const useRole = (): Role | undefined => useSessionStore((now) => now.session?.role);

/** Calls `listener` at sign-out, and when a session expires. Returns a function that stops. */
export const onSessionEnd = (listener: () => void) =>
  useSessionStore.subscribe((now, before) => before.session && !now.session && listener());

// Changes run one after another, so a slow clean-up cannot erase the next account's data.
const mutex = new Mutex();

async function readSession(): Promise<SessionState> {
  try {
    const [owner, stored] = await Promise.all([
      AsyncStorage.getItem(OWNER_KEY),
      secrets.get(SESSION_KEY),
    ]);
    const session = stored === null ? null : storedSession.parse(JSON.parse(stored));
    return session?.userId === owner
      ? { status: 'signed-in', session }
      : { status: 'signed-out', session: null };
  } catch {
    return { status: 'unreadable', session: null };
  }
}

/** Loads the stored session, once. A background task calls this before it uses the API. */
export const restoreSession = (): Promise<Session | null> =>
  mutex.runExclusive(async () => {
    const { status } = useSessionStore.getState();
    if (status === 'restoring' || status === 'unreadable') {
      useSessionStore.setState(await readSession());
    }
    return currentSession();
  });

/** Signs in with the server's answer, after clearing what another account left behind. */
export const startSession = ({ token, user }: { token: string; user: User }) =>
  mutex.runExclusive(async () => {
    if ((await AsyncStorage.getItem(OWNER_KEY)) !== user.id) await clearLocalData();
    const session = { token, userId: user.id, role: user.role };
    await AsyncStorage.setItem(OWNER_KEY, user.id);
    await secrets.set(SESSION_KEY, JSON.stringify(session));
    useSessionStore.setState({ status: 'signed-in', session });
  });

/** The server refused `token`. Reminders and queued messages stay for the same user's return. */
export function expireSession(token: string) {
  if (currentSession()?.token !== token) return;
  useSessionStore.setState({ status: 'expired', session: null });
  mutex
    .runExclusive(async () => {
      // Another browser tab may have signed in since.
      const { session } = await readSession();
      if (session?.token === token) await secrets.remove(SESSION_KEY);
    })
    .catch(() => undefined); // A token that stays behind is refused again at the next launch.
}

/** Forgets the session and everything of the account that is on this phone. It needs no network. */
export function endSession() {
  useSessionStore.setState({ status: 'signed-out', session: null });
  return mutex.runExclusive(async () => {
    // Either removal alone ends the session, and the next sign-in clears the data again.
    await Promise.allSettled([AsyncStorage.removeItem(OWNER_KEY), secrets.remove(SESSION_KEY)]);
    await clearLocalData();
  });
}
