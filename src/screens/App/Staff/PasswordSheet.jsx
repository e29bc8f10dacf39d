import { useTranslation } from 'react-i18next';

import { FormSheet, Notice, PasswordField } from '../../../components';
import { useForm } from '../../../hooks/common/useForm';
import { showSnackbar } from '../../../stores/feedbackStore';
import { newPasswordSchema, passwordChangeSchema } from '../../../validation/users';

/** Sends `newPassword` to `mutation`, with `currentPassword` if `needsCurrentPassword` is set. */
export default function PasswordSheet({ mutation, needsCurrentPassword, notice, ...sheetProps }) {
  const { t } = useTranslation('staff');
  const form = useForm({
    initialValues: { newPassword: '', ...(needsCurrentPassword && { currentPassword: '' }) },
    validationSchema: needsCurrentPassword ? passwordChangeSchema : newPasswordSchema,
    async onSubmit(values) {
      await mutation.mutateAsync(values);
      showSnackbar(t('password.saved'));
    },
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      needsConnection
      icon="lock-reset"
      submitLabel={t('password.save')}
    >
      {needsCurrentPassword && (
        <PasswordField name="currentPassword" label={t('password.current')} />
      )}
      <PasswordField
        isNew
        name="newPassword"
        label={t('auth:newPassword')}
        hint={t('auth:passwordHint')}
      />
      <Notice text={notice} />
    </FormSheet>
  );
}
