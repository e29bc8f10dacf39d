import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { normalizeBarcode } from '../../utils/products';

const OUT_OF_VIEW_TIMEOUT_MS = 1500;

/**
 * Asks for the camera, and checks the permission again when the app returns from the settings.
 * `isActive` is true only while access is granted and the screen is visible in the foreground.
 */
export function useCameraAccess() {
  const [permission, , getPermission] = useCameraPermissions({ request: true });
  const [isForeground, setIsForeground] = useState(true);
  const isFocused = useIsFocused();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      setIsForeground(state !== 'background');
      if (state === 'active') getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  return {
    isDenied: permission?.granted === false,
    isActive: Boolean(permission?.granted) && isFocused && isForeground,
  };
}

/**
 * Returns a stable `onBarcodeScanned` handler. The camera reports a code on every frame, so
 * `onCode` gets it again only after it was out of view for OUT_OF_VIEW_TIMEOUT_MS.
 */
export function useBarcodeHandler(onCode) {
  const lastSeenTimesRef = useRef(new Map());
  const onCodeRef = useRef(onCode);
  useEffect(() => {
    onCodeRef.current = onCode;
  });

  return useCallback(({ data }) => {
    const barcode = normalizeBarcode(data);
    const lastSeenTime = lastSeenTimesRef.current.get(barcode) ?? -Infinity;
    lastSeenTimesRef.current.set(barcode, Date.now());
    if (Date.now() - lastSeenTime >= OUT_OF_VIEW_TIMEOUT_MS) onCodeRef.current(data);
  }, []);
}
