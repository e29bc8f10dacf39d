import { useTranslation } from 'react-i18next';

import { EmptyState, FormScreen, Screen, Text } from '../../components';
import { useAuthOptions, useRequestPasswordReset } from '../../hooks/auth/useAuth';
import { useForm } from '../../hooks/common/useForm';
import { accountSchema } from '../../validation/auth';
import AccountFields from './AccountFields';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const isEmailDisabled = useAuthOptions().data?.emailEnabled === false;
  const passwordReset = useRequestPasswordReset();
  const form = useForm({
    initialValues: route.params.account,
    validationSchema: accountSchema,
    async onSubmit(account) {
      await passwordReset.mutateAsync(account);
      return account;
    },
  });

  if (isEmailDisabled) {
    return (
      <Screen title={t('reset.title')} navigationIcon="close">
        <EmptyState
          icon="email-off-outline"
          title={t('reset.noEmailTitle')}
          message={t('reset.noEmailMessage')}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('reset.title')}
      submitLabel={t('reset.submit')}
      onSubmitted={(account) => navigation.replace('SetPassword', { account, isCodeSent: true })}
    >
      <Text color="textSecondary">{t('reset.introduction')}</Text>
      <AccountFields />
    </FormScreen>
  );
}
