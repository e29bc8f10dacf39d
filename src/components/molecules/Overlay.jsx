import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useOverlayRegistration } from '../../hooks/common/useOverlayRegistration';
import { hideSnackbar } from '../../stores/feedbackStore';

/**
 * Covers the current screen for as long as it is mounted. Android's back button calls `onClose`.
 * Its children keep the navigation and workspace contexts, but not that of an enclosing form.
 */
export default function Overlay({ label, onClose, children }) {
  // A stable listener keeps the newest overlay first in line for the back button.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });
  useEffect(() => Keyboard.dismiss(), []);
  // An earlier snackbar would cover the overlay's controls.
  useEffect(() => hideSnackbar(), []);
  useOverlayRegistration();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onCloseRef.current();
        return true;
      });
      return () => subscription.remove();
    }, []),
  );

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
