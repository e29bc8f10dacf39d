import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radius } from '../../themes';
import { formatQuantity } from '../../utils/formatNumbers';
import IconButton from '../atoms/IconButton';
import Row from '../atoms/Row';
import Text from '../atoms/Text';

/**
 * Reports each tap as `onStep(line, delta)`, to be added to the current quantity, because two taps
 * can precede one render. With `allowsZero` it stops at 0 instead of offering removal.
 */
export default function LineStepper({ line, allowsZero, onStep }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name } = line;
  const quantity = Big(line.qty);
  const isRemoval = !allowsZero && quantity.lte(1);
  return (
    <Row gap="none" style={[styles.stepper, { backgroundColor: colors.surfaceVariant }]}>
      <IconButton
        icon={isRemoval ? 'trash-can-outline' : 'minus'}
        size={18}
        label={t(isRemoval ? 'stepper.remove' : 'stepper.decrease', { name })}
        disabled={allowsZero && quantity.eq(0)}
        onPress={() => onStep(line, -1)}
      />
      <Text variant="bodyStrong" align="center" style={styles.value}>
        {formatQuantity(quantity)}
      </Text>
      <IconButton
        icon="plus"
        size={18}
        label={t('stepper.increase', { name })}
        onPress={() => onStep(line, 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radius.card },
  value: { minWidth: 20, flexShrink: 0, fontVariant: ['tabular-nums'] },
});
