import { useTranslation } from 'react-i18next';

import { FormScreen, Notice, PasswordField, Text, TextButton, TextField } from '../../components';
import {
  startSession,
  useRequestPasswordReset,
  useSetPasswordWithCode,
} from '../../hooks/auth/useAuth';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useForm } from '../../hooks/common/useForm';
import { showError, showSnackbar } from '../../stores/feedbackStore';
import { accountCodeSchema } from '../../validation/auth';
import AccountFields from './AccountFields';
import ServerAddressButton from './ServerAddressButton';
import ServerAddressSheet from './ServerAddressSheet';

function ResendCodeButton({ account: { workspaceCode, email } }) {
  const { t } = useTranslation('auth');
  const { mutate, isPending } = useRequestPasswordReset();

  function resendCode() {
    if (isPending) return;
    mutate(
      { workspaceCode, email },
      { onSuccess: () => showSnackbar(t('reset.resent')), onError: showError },
    );
  }

  return <TextButton icon="refresh" label={t('reset.resend')} onPress={resendCode} />;
}

/** Takes the code of an invitation or, with `isCodeSent`, of a password reset, and signs in. */
export default function SetPasswordScreen({ route }) {
  const { t } = useTranslation('auth');
  const { account, isCodeSent } = route.params;
  const serverSheet = useDisclosure();
  const passwordChange = useSetPasswordWithCode();
  const form = useForm({
    initialValues: { ...account, code: '', password: '' },
    validationSchema: accountCodeSchema,
    onSubmit: (values) => passwordChange.mutateAsync(values),
  });

  return (
    <FormScreen
      form={form}
      title={t(isCodeSent ? 'reset.title' : 'code.title')}
      submitLabel={t('code.submit')}
      onSubmitted={startSession}
    >
      {isCodeSent ? (
        <Notice icon="email-fast-outline" text={t('reset.sent')} />
      ) : (
        <Text color="textSecondary">{t('code.introduction')}</Text>
      )}
      <AccountFields />
      <TextField name="code" type="integer" autoComplete="one-time-code" label={t('code.label')} />
      <PasswordField
        isNew
        name="password"
        label={t('newPassword')}
        hint={t('passwordHint')}
        enterKeyHint="go"
        onSubmitEditing={form.submitOnce}
      />
      {isCodeSent ? (
        <ResendCodeButton account={form.values} />
      ) : (
        <ServerAddressButton onPress={serverSheet.open} />
      )}
      {serverSheet.isOpen && <ServerAddressSheet onClose={serverSheet.close} />}
    </FormScreen>
  );
}
