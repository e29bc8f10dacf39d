import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../../hooks/common/useBottomInset';
import { useCameraAccess } from '../../../hooks/scanner/useCamera';
import { getAdapters } from '../../../services/adapters';
import { radius, spacing } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';
import EmptyState from '../../molecules/EmptyState';
import KeyboardSafeArea from '../../molecules/KeyboardSafeArea';
import Screen from '../layout/Screen';
import CodeEntry from './CodeEntry';
import Viewfinder from './Viewfinder';

function CameraUnavailable({ title, isDenied, onRetry, onClose }) {
  const { t } = useTranslation('scanner');
  const reason = isDenied ? 'denied' : 'failed';
  const action = isDenied
    ? {
        icon: 'cog-outline',
        label: t('actions.openSettings'),
        onPress: () => getAdapters().system.openSettings(),
      }
    : { icon: 'refresh', label: t('actions.retry'), onPress: onRetry };
  return (
    <Screen
      title={title}
      background="surface"
      navigationIcon="close"
      hasBanner={false}
      onClose={onClose}
    >
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={useStyles(createStyles).state}
      >
        <EmptyState
          icon="camera-off-outline"
          title={t(`${reason}.title`)}
          message={t(`${reason}.message`)}
          action={{ ...action, variant: 'outlined' }}
        />
      </ScrollView>
    </Screen>
  );
}

/**
 * Reads codes from the camera or the keyboard, and calls `onCode(code)` for each. `children` show
 * above the typed entry. `isPaused` ignores the camera; `isUnderOverlay` also releases the focus.
 */
export default function Scanner({
  title,
  submitLabel,
  doneLabel,
  isPaused,
  isUnderOverlay,
  isLoading,
  onCode,
  onClose,
  children,
}) {
  const { t } = useTranslation('scanner');
  const styles = useStyles(createStyles);
  const paddingBottom = useBottomInset() + spacing.md;
  const { isDenied, isActive } = useCameraAccess();
  const [hasMountError, setHasMountError] = useState(false);
  const hasCamera = !isDenied && !hasMountError;

  function submitCode(code) {
    if (code.trim()) onCode(code.trim());
  }

  return (
    <KeyboardSafeArea style={styles.container}>
      {hasCamera ? (
        <Viewfinder
          title={title}
          isActive={isActive}
          onCode={(code) => !isPaused && !isUnderOverlay && submitCode(code)}
          onMountError={() => setHasMountError(true)}
          onClose={onClose}
        />
      ) : (
        <CameraUnavailable
          title={title}
          isDenied={isDenied}
          onRetry={() => setHasMountError(false)}
          onClose={onClose}
        />
      )}
      <View style={[styles.panel, { paddingBottom }]}>
        {children && (
          <ScrollView keyboardShouldPersistTaps="always">
            <View style={styles.results}>{children}</View>
          </ScrollView>
        )}
        <CodeEntry
          label={t(hasCamera ? 'typeCode' : 'code')}
          submitLabel={submitLabel}
          doneLabel={doneLabel}
          isUnderOverlay={isUnderOverlay}
          isLoading={isLoading}
          onCode={submitCode}
          onDone={onClose}
        />
      </View>
    </KeyboardSafeArea>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { backgroundColor: colors.surface },
    state: { flexGrow: 1 },
    panel: {
      maxHeight: '72%',
      gap: spacing.md,
      padding: spacing.lg,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    results: { gap: spacing.sm },
  });
