import { createContext, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes';
import Text from './Text';

/** Holds a `Set` with a view ref for each field error that a form shows. */
export const FieldErrorRefsContext = createContext(null);

function FieldError({ text }) {
  const errorRefs = useContext(FieldErrorRefsContext);
  const viewRef = useRef(null);
  useEffect(() => {
    errorRefs?.add(viewRef);
    return () => {
      errorRefs?.delete(viewRef);
    };
  }, [errorRefs]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.message}>
      <Text variant="small" color="red" role="alert">
        {text}
      </Text>
    </View>
  );
}

/** The error, or else the hint, under a field. */
export default function FieldMessage({ errorText, hint }) {
  if (errorText) return <FieldError text={errorText} />;
  if (!hint) return null;
  return (
    <Text variant="small" color="textSecondary" style={styles.message}>
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1, marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
