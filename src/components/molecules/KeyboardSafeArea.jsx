import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the window, and shrinks so that its bottom edge stays above the keyboard. */
export default function KeyboardSafeArea({ style, children }) {
  // The keyboard covers the home bar, for which the content already leaves room.
  const offset = -useSafeAreaInsets().bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={offset}
      style={[styles.area, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
