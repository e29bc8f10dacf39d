import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createDemoWorkspace,
  getAuthOptions,
  registerWorkspace,
  signInUser,
  signOutUser,
} from '../../services/api/auth';
import {
  getServerUrl,
  updatePreferences,
  usePreferencesStore,
} from '../../stores/preferencesStore';
import { clearSession, getSession, storeSession } from '../../stores/sessionStore';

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

export function useAuthOptions() {
  const serverUrl = usePreferencesStore((state) => state.serverUrl);
  return useQuery({ queryKey: ['authOptions', serverUrl], queryFn: getAuthOptions });
}

export function useSignIn() {
  return useMutation({ mutationFn: signInUser, onSuccess: startSession });
}

export function useStartDemo() {
  return useMutation({ mutationFn: createDemoWorkspace, onSuccess: startSession });
}

export function useRegisterWorkspace() {
  return useMutation({ mutationFn: registerWorkspace });
}
