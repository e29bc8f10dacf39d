import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';
import { FieldErrorRefsContext } from '../../atoms/FieldMessage';
import ActionBar from '../../molecules/ActionBar';
import Form from './Form';
import FormActions from './FormActions';
import { useScrollToError } from './useScrollToError';

/** Scrolling fields above a submit button that stays over the keyboard. */
export default function FormBody({ form, children, ...actionProps }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const { scrollViewRef, contentRef, errorRefs } = useScrollToError(form);
  return (
    <Form form={form}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={actionBarHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <FieldErrorRefsContext value={errorRefs}>{children}</FieldErrorRefsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ActionBar onLayout={({ nativeEvent }) => setActionBarHeight(nativeEvent.layout.height)}>
          <FormActions form={form} {...actionProps} />
        </ActionBar>
      </KeyboardStickyView>
    </Form>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrollView: { flex: 1, backgroundColor: colors.surface },
    content: { gap: spacing.md, padding: spacing.lg },
  });
