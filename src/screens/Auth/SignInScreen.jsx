import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Column,
  ErrorNotice,
  Form,
  Logo,
  PasswordField,
  Row,
  Text,
  TextButton,
} from '../../components';
import { useAuthOptions, useServerUrl, useSignIn, useStartDemo } from '../../hooks/auth/useAuth';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useForm } from '../../hooks/common/useForm';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useStyles } from '../../themes/useStyles';
import { signInSchema } from '../../validation/auth';
import AccountFields from './AccountFields';
import ServerAddressButton from './ServerAddressButton';
import ServerAddressSheet from './ServerAddressSheet';
import { createStyles } from './SignInScreen.styles';

// Keeps the Sign in button visible under the focused password field.
const KEYBOARD_CLEARANCE = 140;

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { workspaceCode, email } = usePreferencesStore();
  const signOutCode = useSessionStore((state) => state.signOutCode);
  const hasServer = Boolean(useServerUrl());
  const serverSheet = useDisclosure(!hasServer);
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

  const requireServer = (action) => (hasServer ? action : serverSheet.open);
  const openAccountScreen = (routeName) =>
    navigation.navigate(routeName, {
      account: { workspaceCode: form.values.workspaceCode, email: form.values.email },
    });

  const error = demo.error ?? signIn.error ?? (signOutCode && { code: signOutCode });
  const retryRequest = requireServer(demo.error ? demo.mutate : form.submitOnce);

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
            <AccountFields />
            <PasswordField
              name="password"
              label={t('password')}
              enterKeyHint="go"
              onSubmitEditing={requireServer(form.submitOnce)}
            />
          </Form>
          <Row justify="space-between" wrap style={styles.accountLinks}>
            <TextButton
              label={t('code.title')}
              onPress={requireServer(() => openAccountScreen('SetPassword'))}
            />
            <TextButton
              label={t('reset.link')}
              onPress={requireServer(() => openAccountScreen('ForgotPassword'))}
            />
          </Row>
          <ErrorNotice
            error={error}
            onRetry={error?.code === 'server_unreachable' && retryRequest}
          />
          <Column gap="md">
            <Button
              label={t('signIn')}
              isLoading={form.isSubmitting}
              onPress={requireServer(form.submitOnce)}
            />
            <Button
              variant="outlined"
              icon="play-circle-outline"
              label={t('tryDemo')}
              isLoading={demo.isPending}
              onPress={requireServer(demo.mutate)}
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
                  onPress={requireServer(() => navigation.navigate('Registration'))}
                />
              </Row>
            )}
            <ServerAddressButton onPress={serverSheet.open} />
          </Column>
        </View>
      </KeyboardAwareScrollView>
      {serverSheet.isOpen && <ServerAddressSheet onClose={serverSheet.close} />}
    </View>
  );
}
