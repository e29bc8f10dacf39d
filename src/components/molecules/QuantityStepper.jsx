import { Big } from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radius } from '../../themes';
import { formatQuantity } from '../../utils/formatNumbers';
import IconButton from '../atoms/IconButton';
import Row from '../atoms/Row';
import Text from '../atoms/Text';

/** Steps the quantity of the item `name` by 1. At 1 or less it calls `onRemove`, or stops at 0. */
export default function QuantityStepper({ name, value, onChange, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const quantity = Big(value);
  return (
    <Row gap="none" style={[styles.stepper, { backgroundColor: colors.surfaceVariant }]}>
      {onRemove && quantity.lte(1) ? (
        <IconButton
          icon="trash-can-outline"
          size={18}
          label={t('stepper.remove', { name })}
          onPress={() => onRemove()}
        />
      ) : (
        <IconButton
          icon="minus"
          size={18}
          label={t('stepper.decrease', { name })}
          disabled={quantity.eq(0)}
          onPress={() => onChange(quantity.gt(1) ? quantity.minus(1).toFixed() : '0')}
        />
      )}
      <Text variant="bodyStrong" align="center" style={styles.value}>
        {formatQuantity(value)}
      </Text>
      <IconButton
        icon="plus"
        size={18}
        label={t('stepper.increase', { name })}
        onPress={() => onChange(quantity.plus(1).toFixed())}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radius.card },
  value: { minWidth: 20, flexShrink: 0, fontVariant: ['tabular-nums'] },
});
