import Big from 'big.js';
import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/formatNumbers';
import Card from '../../atoms/Card';
import Row from '../../atoms/Row';
import Text from '../../atoms/Text';
import Headline from '../../molecules/Headline';
import BalanceBadge from './BalanceBadge';

const LABEL_KEYS = { '-1': 'balance.toRefund', 0: 'balance.total', 1: 'balance.toPay' };

function getPaidPercent({ total, paid, balance }) {
  if (Big(balance).lte(0)) return 100;
  return Big(total).gt(0) ? clamp(Big(paid).div(total).times(100).toNumber(), 0, 100) : 0;
}

/** What is left to pay or to refund on an invoice or a payable. */
export default function BalanceCard({ total, paid, balance, dueDate }) {
  const { t } = useTranslation('payments');
  const styles = useStyles(createStyles);
  const sign = Big(balance).cmp(0);
  return (
    <Card>
      <Headline
        label={t(LABEL_KEYS[sign])}
        value={formatMoney(sign === 0 ? total : Big(balance).abs())}
        badge={<BalanceBadge paid={paid} balance={balance} dueDate={dueDate} />}
      />
      <View style={styles.track}>
        <View
          style={[styles.progress, { width: `${getPaidPercent({ total, paid, balance })}%` }]}
        />
      </View>
      <Row wrap justify="space-between">
        <Text variant="caption" color="textSecondary">
          {t('balance.progress', { paid: formatMoney(paid), total: formatMoney(total) })}
        </Text>
        {sign > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('due', { date: formatShortDate(dueDate) })}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const createStyles = ({ colors, tones }) =>
  StyleSheet.create({
    track: { borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.border },
    progress: { height: 6, backgroundColor: tones.green.chart },
  });
