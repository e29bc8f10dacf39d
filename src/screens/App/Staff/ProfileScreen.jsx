import { useTranslation } from 'react-i18next';

import { Card, FormSheet, ListRow, Screen, ScrollContent, TextField } from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useForm } from '../../../hooks/common/useForm';
import { useChangeOwnPassword, useUpdateProfile } from '../../../hooks/users/useUsers';
import { showSnackbar } from '../../../stores/feedbackStore';
import { useCurrentUser } from '../../../stores/sessionStore';
import { profileSchema } from '../../../validation/users';
import PasswordSheet from './PasswordSheet';
import UserCard from './UserCard';

function NameSheet({ name, onClose }) {
  const { t } = useTranslation('staff');
  const profileUpdate = useUpdateProfile();
  const form = useForm({
    initialValues: { name },
    validationSchema: profileSchema,
    async onSubmit(values) {
      await profileUpdate.mutateAsync(values);
      showSnackbar(t('saved'));
    },
  });
  return (
    <FormSheet form={form} needsConnection title={t('profile.changeName')} onClose={onClose}>
      <TextField name="name" type="name" autoComplete="name" label={t('fields.name')} />
    </FormSheet>
  );
}

export default function ProfileScreen() {
  const { t } = useTranslation('staff');
  const user = useCurrentUser();
  const nameSheet = useDisclosure();
  const passwordSheet = useDisclosure();
  const passwordChange = useChangeOwnPassword();
  const passwordTitle = t(user.hasPassword ? 'password.change' : 'password.set');

  return (
    <Screen title={t('profile.title')}>
      <ScrollContent>
        <UserCard user={user} />
        <Card isList>
          <ListRow icon="pencil-outline" title={t('profile.changeName')} onPress={nameSheet.open} />
          <ListRow icon="lock-reset" title={passwordTitle} onPress={passwordSheet.open} />
        </Card>
      </ScrollContent>
      {nameSheet.isOpen && <NameSheet name={user.name} onClose={nameSheet.close} />}
      {passwordSheet.isOpen && (
        <PasswordSheet
          title={passwordTitle}
          notice={t('password.ownNotice')}
          mutation={passwordChange}
          needsCurrentPassword={user.hasPassword}
          onClose={passwordSheet.close}
        />
      )}
    </Screen>
  );
}
