import AsyncStorage from '@react-native-async-storage/async-storage';
import { userSchema, type Session, type User } from '@renolark/contract';
import { create } from 'zustand';
import { revokeToken } from '@/services/auth';
import { setCredentials } from '@/services/http';
import { deleteToken, readToken, writeToken } from '@/services/token-storage';
import { clearLocalData } from './local-data';
import { useSignInStore } from './sign-in';

interface SessionState {
  isRestored: boolean;
  session: Session | null;
}

/** Holds the user whom the local data belongs to. It outlives an expired token. */
const OWNER_KEY = 'renolark.owner';

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null }));

async function readOwner(): Promise<User | null> {
  try {
    return userSchema.parse(JSON.parse((await AsyncStorage.getItem(OWNER_KEY)) ?? ''));
  } catch {
    return null;
  }
}

function setSession(session: Session | null): void {
  setCredentials(session && { token: session.token, onUnauthorized: dropToken });
  useSessionStore.setState({ isRestored: true, session });
}

/** Keeps the cache and queued edits, for the same user to sign in again. */
async function dropToken(): Promise<void> {
  setSession(null);
  await deleteToken();
}

export async function restoreSession(): Promise<void> {
  const [token, user] = await Promise.all([readToken().catch(() => null), readOwner()]);
  // The iOS keychain survives an uninstall and AsyncStorage does not, so a token without an owner is stale.
  if (token && !user) await dropToken();
  else setSession(token && user ? { token, user } : null);
}

export async function startSession(session: Session): Promise<void> {
  if ((await readOwner())?.id !== session.user.id) await clearLocalData();
  await AsyncStorage.setItem(OWNER_KEY, JSON.stringify(session.user));
  await writeToken(session.token);
  setSession(session);
}

/** Removes the token and all of the user's data from the device, without contacting the server. */
export async function clearSession(): Promise<void> {
  useSignInStore.setState({ pendingEmail: null });
  await dropToken().finally(clearLocalData);
}

/** Works offline too: the token then cannot be revoked, and expires on its own. */
export async function signOut(): Promise<void> {
  revokeToken().catch(() => undefined);
  await clearSession();
}
