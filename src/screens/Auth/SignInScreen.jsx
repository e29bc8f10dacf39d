import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Column,
  ErrorNotice,
  Form,
  Icon,
  Logo,
  PasswordField,
  Row,
  Text,
  TextButton,
  TextField,
} from '../../components';
import { useAuthOptions, useSignIn, useStartDemo } from '../../hooks/auth/useAuth';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useForm } from '../../hooks/common/useForm';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useStyles } from '../../themes/useStyles';
import { signInSchema } from '../../validation/auth';
import ServerAddressSheet from './ServerAddressSheet';
import { createStyles } from './SignInScreen.styles';

// Keeps the Sign in button visible under the focused password field.
const KEYBOARD_CLEARANCE = 140;

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { workspaceCode, email, serverUrl } = usePreferencesStore();
  const signOutCode = useSessionStore((state) => state.signOutCode);
  const serverSheet = useDisclosure();
  const canRegister = useAuthOptions().data?.registrationEnabled;
  const signIn = useSignIn();
  const demo = useStartDemo();
  const form = useForm({
    initialValues: { workspaceCode, email, password: '' },
    validationSchema: signInSchema,
    onSubmit(values) {
      demo.reset();
      return signIn.mutateAsync(values);
    },
  });

  const error = demo.error ?? signIn.error ?? (signOutCode && { code: signOutCode });
  const retryAction = error?.code === 'server_unreachable' && {
    label: t('actions.retry'),
    onPress: demo.error ? demo.mutate : form.submitOnce,
  };

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column align="center" gap="sm" style={styles.brand}>
          <Logo size={84} />
          <Text role="heading" variant="display" color="onHeader">
            Serwo
          </Text>
          <Text color="onHeaderSecondary" align="center">
            {t('tagline')}
          </Text>
        </Column>
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <Form form={form}>
            <TextField
              name="workspaceCode"
              type="verbatim"
              label={t('workspaceCode')}
              trailing={<Icon name="domain" />}
            />
            <TextField
              name="email"
              type="email"
              autoComplete="username"
              label={t('contact.email')}
            />
            <PasswordField
              name="password"
              label={t('password')}
              enterKeyHint="go"
              onSubmitEditing={form.submitOnce}
            />
          </Form>
          <ErrorNotice error={error} action={retryAction} />
          <Column gap="md">
            <Button label={t('signIn')} isLoading={form.isSubmitting} onPress={form.submitOnce} />
            <Button
              variant="outlined"
              icon="play-circle-outline"
              label={t('tryDemo')}
              isLoading={demo.isPending}
              onPress={demo.mutate}
            />
          </Column>
          <Column>
            {canRegister && (
              <Row justify="center" gap="xs" wrap>
                <Text variant="caption" color="textSecondary">
                  {t('newHere')}
                </Text>
                <TextButton
                  label={t('registration.title')}
                  onPress={() => navigation.navigate('Registration')}
                />
              </Row>
            )}
            <TextButton
              icon="server-outline"
              color="textSecondary"
              label={serverUrl ? t('server.current', { serverUrl }) : t('server.title')}
              onPress={serverSheet.open}
            />
          </Column>
        </View>
      </KeyboardAwareScrollView>
      {serverSheet.isOpen && <ServerAddressSheet onClose={serverSheet.close} />}
    </View>
  );
}
