import clamp from 'lodash/clamp';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { FieldMessage, Row, TextButton, useFormField } from '../../../../components';
import SignatureImage, { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from './SignatureImage';

/** Draws into the form's `path`. The form gets each stroke when the finger lifts. */
export default function SignaturePad({ onFirstStroke }) {
  const { t } = useTranslation('orders');
  const { value, setValue, errorText } = useFormField('path');
  const [padWidth, setPadWidth] = useState(SIGNATURE_WIDTH);
  const [path, setPath] = useState(value);
  const [isDrawing, setIsDrawing] = useState(false);

  useEffect(() => {
    if (!isDrawing && path !== value) setValue(path);
  }, [isDrawing, path, value, setValue]);

  function formatPoint({ x, y }) {
    const scale = SIGNATURE_WIDTH / padWidth;
    return `${clamp(Math.round(x * scale), 0, SIGNATURE_WIDTH)} ${clamp(Math.round(y * scale), 0, SIGNATURE_HEIGHT)}`;
  }

  function startStroke(event) {
    if (!path) onFirstStroke();
    setIsDrawing(true);
    setPath((currentPath) => `${currentPath}M${formatPoint(event)}L${formatPoint(event)}`);
  }

  const gesture = Gesture.Pan()
    .withTestId('signaturePad')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(startStroke)
    .onUpdate((event) => setPath((currentPath) => `${currentPath}L${formatPoint(event)}`))
    .onFinalize(() => setIsDrawing(false));

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        >
          <SignatureImage label={t('signature.pad')} path={path} />
        </View>
      </GestureDetector>
      <Row justify="space-between">
        <FieldMessage errorText={errorText} hint={t('signature.padHint')} />
        <TextButton icon="eraser" label={t('actions.clear')} onPress={() => setPath('')} />
      </Row>
    </View>
  );
}
