import { useMutation } from '@tanstack/react-query';

import {
  createDemoWorkspace,
  getAuthOptions,
  registerWorkspace,
  requestPasswordReset,
  setPasswordWithCode,
  signInUser,
  signOutUser,
} from '../../services/api/auth';
import {
  getServerUrl,
  updatePreferences,
  usePreferencesStore,
} from '../../stores/preferencesStore';
import { clearSession, getSession, storeSession, useSessionStore } from '../../stores/sessionStore';
import { useScreenQuery } from '../common/useScreenQuery';

export async function startSession(signIn) {
  const { user, company } = signIn;
  if (!company.isDemo) {
    await updatePreferences({ workspaceCode: company.workspaceCode, email: user.email });
  }
  await storeSession(getServerUrl(), signIn);
}

export async function endSession() {
  const session = getSession();
  await clearSession();
  // Offline, the refresh token is only removed from the phone, and expires on the server.
  await signOutUser(session).catch(() => undefined);
}

/** Stores a saved `record` as the session's "user" or "company", unless that session has ended. */
export async function updateSessionRecord(entity, record) {
  const { session, ...profile } = useSessionStore.getState();
  if (session && profile[entity].id === record.id) {
    await storeSession(session.serverUrl, { ...session, ...profile, [entity]: record });
  }
}

/** Returns undefined if the build has no API_URL and the user has entered no address. */
export function useServerUrl() {
  return usePreferencesStore(getServerUrl);
}

export function useAuthOptions() {
  const serverUrl = useServerUrl();
  return useScreenQuery({
    queryKey: ['authOptions', serverUrl],
    queryFn: getAuthOptions,
    enabled: Boolean(serverUrl),
  });
}

export function useSignIn() {
  return useMutation({ mutationFn: signInUser, onSuccess: startSession });
}

export function useStartDemo() {
  return useMutation({ mutationFn: createDemoWorkspace, onSuccess: startSession });
}

export function useRequestPasswordReset() {
  return useMutation({ mutationFn: requestPasswordReset });
}

export function useSetPasswordWithCode() {
  return useMutation({ mutationFn: setPasswordWithCode });
}

export function useRegisterWorkspace() {
  return useMutation({ mutationFn: registerWorkspace });
}
