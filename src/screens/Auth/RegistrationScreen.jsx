import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  EmptyState,
  FormScreen,
  LabeledText,
  PasswordField,
  Screen,
  ScrollContent,
  TextField,
} from '../../components';
import { startSession, useRegisterWorkspace } from '../../hooks/auth/useAuth';
import { useForm } from '../../hooks/common/useForm';
import { registrationSchema } from '../../validation/auth';

function WorkspaceCreated({ signIn }) {
  const { t } = useTranslation('auth');
  return (
    <Screen title={signIn.company.name} navigationIcon={null}>
      <ScrollContent>
        <EmptyState
          icon="check"
          tone="green"
          title={t('registration.createdTitle')}
          message={t('registration.createdMessage')}
        >
          <Card>
            <LabeledText
              label={t('workspaceCode')}
              value={signIn.company.workspaceCode}
              variant="headline"
              align="center"
            />
          </Card>
        </EmptyState>
      </ScrollContent>
      <ActionBar>
        <Button label={t('registration.start')} onPress={() => startSession(signIn)} />
      </ActionBar>
    </Screen>
  );
}

export default function RegistrationScreen() {
  const { t } = useTranslation('auth');
  const registration = useRegisterWorkspace();
  const form = useForm({
    initialValues: { companyName: '', name: '', email: '', password: '' },
    validationSchema: registrationSchema,
    onSubmit: (values) => registration.mutateAsync(values),
  });

  if (form.submission) return <WorkspaceCreated signIn={form.submission.result} />;
  return (
    <FormScreen form={form} title={t('registration.title')} submitLabel={t('registration.submit')}>
      <TextField
        name="companyName"
        type="name"
        autoComplete="organization"
        label={t('registration.companyName')}
      />
      <TextField name="name" type="name" autoComplete="name" label={t('registration.ownerName')} />
      <TextField name="email" type="email" autoComplete="email" label={t('contact.email')} />
      <PasswordField isNew name="password" label={t('password')} hint={t('passwordHint')} />
    </FormScreen>
  );
}
