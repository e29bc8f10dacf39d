import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  Notice,
  PasswordField,
  QueryBoundary,
  SegmentedField,
} from '../../../components';
import { useAuthOptions } from '../../../hooks/auth/useAuth';
import { useForm } from '../../../hooks/common/useForm';
import { useSaveUser, useUser } from '../../../hooks/users/useUsers';
import { showSnackbar } from '../../../stores/feedbackStore';
import { useCompany } from '../../../stores/sessionStore';
import { formatDecimalInput } from '../../../utils/formatNumbers';
import { getInitialValues } from '../../../utils/formValues';
import { createNewUserSchema, userSchema } from '../../../validation/users';
import UserFields from './UserFields';

const EMPTY_USER = { name: '', email: '', role: 'technician', commissionPct: '0', vanId: null };
const ACCESS_METHODS = ['invitation', 'password'];

function NewUserForm({ navigation }) {
  const { t } = useTranslation('staff');
  const { isDemo } = useCompany();
  const canInvite = useAuthOptions().data?.emailEnabled !== false && !isDemo;
  const isInvitation = (access) => canInvite && access === 'invitation';
  const saveUser = useSaveUser();
  const form = useForm({
    initialValues: { ...EMPTY_USER, access: 'invitation', password: '' },
    validationSchema: createNewUserSchema(isInvitation),
    onSubmit: ({ access, password, ...values }, changes, attempt) =>
      saveUser(isInvitation(access) ? values : { ...values, password }, changes, attempt),
  });
  const sendsInvitation = isInvitation(form.values.access);

  function openUser({ id, email, isInvited }) {
    showSnackbar(isInvited ? t('invitation.sent', { email }) : t('created'));
    navigation.replace('StaffDetail', { userId: id });
  }

  return (
    <FormScreen
      form={form}
      needsConnection
      title={t('new')}
      submitLabel={t(sendsInvitation ? 'invitation.send' : 'create')}
      onSubmitted={openUser}
    >
      <UserFields values={form.values} />
      {canInvite ? (
        <SegmentedField
          name="access"
          label={t('access.label')}
          options={ACCESS_METHODS.map((value) => ({ value, label: t(`access.${value}`) }))}
        />
      ) : (
        <Notice text={t(isDemo ? 'errors.demo_cannot_invite' : 'access.noEmail')} />
      )}
      {sendsInvitation ? (
        <Notice icon="email-fast-outline" text={t('access.invitationHint')} />
      ) : (
        <PasswordField
          isNew
          name="password"
          label={t('password.first')}
          hint={t('access.passwordHint')}
        />
      )}
    </FormScreen>
  );
}

function ExistingUserForm({ user }) {
  const { t } = useTranslation('staff');
  const form = useForm({
    initialValues: getInitialValues(EMPTY_USER, {
      ...user,
      commissionPct: formatDecimalInput(user.commissionPct),
    }),
    validationSchema: userSchema,
    onSubmit: useSaveUser(user),
  });
  return (
    <FormScreen form={form} needsConnection title={user.name} successMessage={t('saved')}>
      <UserFields user={user} values={form.values} />
    </FormScreen>
  );
}

export default function StaffEditorScreen({ navigation, route }) {
  const { t } = useTranslation('staff');
  const userId = route.params?.userId;
  const userQuery = useUser(userId);
  if (!userId) return <NewUserForm navigation={navigation} />;
  return (
    <QueryBoundary query={userQuery} screenTitle={t('edit')}>
      {(user) => <ExistingUserForm user={user} />}
    </QueryBoundary>
  );
}
