import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBarcodeHandler } from '../../../hooks/scanner/useCamera';
import { radius, spacing } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';
import Text from '../../atoms/Text';
import ScreenHeader from '../layout/ScreenHeader';

const SCANNER_SETTINGS = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'qr'],
};

export default function Viewfinder({ title, isActive, onCode, onMountError, onClose }) {
  const { t } = useTranslation('scanner');
  const styles = useStyles(createStyles);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleBarcode = useBarcodeHandler(onCode);

  return (
    <View style={styles.container}>
      {isActive && (
        <CameraView
          testID="camera"
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleBarcode}
          onMountError={onMountError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ScreenHeader
        title={title}
        color="backdrop"
        navigationIcon="close"
        onClose={onClose}
        actions={[
          {
            icon: isTorchOn ? 'flashlight-off' : 'flashlight',
            label: t(isTorchOn ? 'torchOff' : 'torchOn'),
            onPress: () => setIsTorchOn(!isTorchOn),
          },
        ]}
      />
      <View style={styles.target}>
        <View style={styles.frame} />
        <Text color="onMedia" align="center" style={styles.hint}>
          {t('hint')}
        </Text>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    // It extends under the rounded corners of the panel below.
    container: { flex: 1, marginBottom: -radius.sheet, backgroundColor: colors.media },
    target: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      padding: spacing.xxl,
      overflow: 'hidden',
    },
    frame: {
      width: '88%',
      height: 170,
      flexShrink: 1,
      borderRadius: radius.sheet,
      borderWidth: 3,
      borderColor: colors.accent,
    },
    hint: {
      flexShrink: 0,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.sheet,
      overflow: 'hidden',
      backgroundColor: colors.backdrop,
    },
  });
