import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog, Portal, Snackbar } from 'react-native-paper';

import { hideSnackbar, useFeedbackStore } from '../../../stores/feedbackStore';
import { radius, spacing } from '../../../themes';
import Button from '../../atoms/Button';
import Column from '../../atoms/Column';
import Text from '../../atoms/Text';
import { useSnackbarOffset } from '../../molecules/snackbarOffset';

const SNACKBAR_DURATION_MS = 3500;
const ACTION_SNACKBAR_DURATION_MS = 8000;

function ConfirmationDialog({ title, message, choices, cancelLabel, onAnswer }) {
  const { t } = useTranslation();
  // The keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
      <Column role="alertdialog" aria-label={title} gap="md" style={styles.dialogContent}>
        <Column gap="sm" style={styles.dialogTexts}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {Boolean(message) && <Text color="textSecondary">{message}</Text>}
        </Column>
        {choices.map(({ value, label, variant }) => (
          <Button key={label} variant={variant} label={label} onPress={() => onAnswer(value)} />
        ))}
        <Button
          variant="tonal"
          label={cancelLabel ?? t('actions.cancel')}
          onPress={() => onAnswer(false)}
        />
      </Column>
    </Dialog>
  );
}

/** Shows what `showSnackbar` and `requestConfirmation` ask for, above every screen. */
export default function FeedbackHost() {
  const { snackbar, confirmation } = useFeedbackStore();
  const snackbarOffset = useSnackbarOffset();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  if (!snackbar && !confirmation) return null;
  return (
    <Portal>
      {snackbar && (
        <Snackbar
          key={snackbar.id}
          visible
          action={snackbar.action}
          duration={snackbar.action ? ACTION_SNACKBAR_DURATION_MS : SNACKBAR_DURATION_MS}
          onDismiss={hideSnackbar}
          style={styles.snackbarSurface}
          wrapperStyle={[
            { bottom: snackbarOffset + keyboardHeight },
            !snackbar.action && styles.passThrough,
          ]}
        >
          {snackbar.text}
        </Snackbar>
      )}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet },
  dialogContent: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.xxl },
  dialogTexts: { marginBottom: spacing.sm },
  snackbarSurface: { marginHorizontal: spacing.lg, borderRadius: radius.card },
  passThrough: { pointerEvents: 'none' },
});
