import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Amount, Badge, Column, Row, SplitRow, Text, Touchable } from '../../../components';
import { spacing } from '../../../themes';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/text';

/** One party's `balance`. `party` holds the params of the PartyBalance screen, which it opens. */
export default function PartyRow({ party, balance, leading, footnote }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { outstandingTotal, overdueTotal, refundTotal, isOverdue, earliestDueDate } = balance;
  const isRefundOnly = Big(outstandingTotal).eq(0);
  const subtitle = joinDetails(
    t('documentCount', { count: balance.documentCount }),
    !isOverdue && earliestDueDate && t('due', { date: formatShortDate(earliestDueDate) }),
  );
  const footnotes = [
    isOverdue &&
      Big(overdueTotal).lt(outstandingTotal) &&
      t('overdueAmount', { amount: formatMoney(overdueTotal) }),
    !isRefundOnly &&
      Big(refundTotal).gt(0) &&
      t('refundAmount', { amount: formatMoney(refundTotal) }),
    footnote,
  ];
  const amount = (
    <Column align="flex-end" gap="xs">
      <Amount
        value={isRefundOnly ? Big(refundTotal).neg() : outstandingTotal}
        variant="bodyStrong"
      />
      {isOverdue && <Badge tone="red" label={t('daysOverdue', { count: balance.daysOverdue })} />}
      {isRefundOnly && <Badge tone="teal" label={t('statuses.to_refund')} />}
    </Column>
  );

  return (
    <Row gap="none" align="stretch">
      {leading}
      <Touchable
        onPress={() => navigation.navigate('PartyBalance', party)}
        style={[styles.content, !leading && styles.paddedContent]}
      >
        <SplitRow align="flex-start" trailing={amount}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {party.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </SplitRow>
        {footnotes.filter(Boolean).map((text) => (
          <Text key={text} variant="caption" color="textSecondary">
            {text}
          </Text>
        ))}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingVertical: 11, paddingRight: spacing.lg },
  paddedContent: { paddingLeft: spacing.lg },
});
