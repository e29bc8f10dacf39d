import { create } from 'zustand';

import { getAdapters } from '../services/adapters';

// The tokens are in secure storage. The profile is too large for it.
const SESSION_KEY = 'session';
const PROFILE_KEY = 'profile';
const FORMAT_VERSION = 1;

// `user` and `company` outlive a sign-out, so screens that are unmounting can still read them.
export const useSessionStore = create(() => ({
  session: null,
  user: null,
  company: null,
  signOutCode: null,
}));

export function getSession() {
  return useSessionStore.getState().session;
}

export async function restoreSession() {
  const { tokenStorage, keyValueStorage } = getAdapters();
  const session = JSON.parse(await tokenStorage.getItem(SESSION_KEY));
  const profile = JSON.parse(await keyValueStorage.getItem(PROFILE_KEY));
  useSessionStore.setState({
    session: profile ? session : null,
    user: profile?.user,
    company: profile?.company,
    signOutCode: null,
  });
}

export async function storeSession(serverUrl, { accessToken, refreshToken, user, company }) {
  const { tokenStorage, keyValueStorage } = getAdapters();
  const session = { version: FORMAT_VERSION, serverUrl, accessToken, refreshToken };
  useSessionStore.setState({ session, user, company, signOutCode: null });
  await Promise.all([
    keyValueStorage.setItem(
      PROFILE_KEY,
      JSON.stringify({ version: FORMAT_VERSION, user, company }),
    ),
    tokenStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  ]);
}

/** `signOutCode` is the refusal that ended the session, or null when the user signed out. */
export async function clearSession(signOutCode = null) {
  const { tokenStorage, keyValueStorage } = getAdapters();
  useSessionStore.setState({ session: null, signOutCode });
  await Promise.all([
    tokenStorage.removeItem(SESSION_KEY),
    keyValueStorage.removeItem(PROFILE_KEY),
  ]);
}

export function useCurrentUser() {
  return useSessionStore((state) => state.user);
}

export function useCompany() {
  return useSessionStore((state) => state.company);
}

export function useHasRole(roles) {
  return useSessionStore((state) => roles.includes(state.user.role));
}
