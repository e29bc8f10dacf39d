import {
  changeOwnPassword,
  createUser,
  getUser,
  listUsers,
  resendInvitation,
  setUserPassword,
  updateProfile,
  updateUser,
} from '../../services/api/users';
import { updateSessionRecord } from '../auth/useAuth';
import { usePagedList } from '../common/usePagedList';
import { useSaveRecord } from '../common/useSaveRecord';
import { useScreenQuery } from '../common/useScreenQuery';
import { useServerMutation } from '../common/useServerMutation';

export function useUserList(filters) {
  return usePagedList({
    entity: 'user',
    filters,
    fetchPage: listUsers,
    relatedEntities: ['warehouse'],
  });
}

/** Without `userId` it loads nothing. */
export function useUser(userId) {
  return useScreenQuery({
    queryKey: ['user', 'detail', userId],
    queryFn: () => getUser(userId),
    enabled: Boolean(userId),
    meta: { entities: ['warehouse'] },
  });
}

export function useSaveUser(user) {
  return useSaveRecord({
    entity: 'user',
    record: user,
    createRecord: createUser,
    // A repeated create can carry a different `password` than its first attempt.
    async updateRecord(userId, { password, ...changes }) {
      if (password) await setUserPassword(userId, password);
      return updateUser(userId, changes);
    },
  });
}

function useUserMutation(mutationFn, onSuccess) {
  return useServerMutation({ entities: ['user'], mutationFn, onSuccess });
}

function storeCurrentUser(user) {
  return updateSessionRecord('user', user);
}

export function useSetUserActive(userId) {
  return useUserMutation((active) => updateUser(userId, { active }));
}

export function useResendInvitation(userId) {
  return useUserMutation(() => resendInvitation(userId));
}

export function useSetUserPassword(userId) {
  return useUserMutation(({ newPassword }) => setUserPassword(userId, newPassword));
}

export function useUpdateProfile() {
  return useUserMutation(updateProfile, storeCurrentUser);
}

export function useChangeOwnPassword() {
  return useUserMutation(changeOwnPassword, storeCurrentUser);
}
