import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Amount, Card, Divider, Headline, Row, Text } from '../../../components';
import { BUCKET_TONES } from '../../../constants/payments';
import { spacing } from '../../../themes';
import { formatMoney } from '../../../utils/formatNumbers';

function BucketRow({ bucket, amount }) {
  const { t } = useTranslation('payments');
  const backgroundColor = useTheme().tones[BUCKET_TONES[bucket]].chart;
  const label = t(`buckets.${bucket}`);
  return (
    <Row accessible role="group" aria-label={`${label} ${formatMoney(amount)}`}>
      <View style={[styles.dot, { backgroundColor }]} />
      <Text fill variant="caption" color="textSecondary">
        {label}
      </Text>
      <Amount value={amount} variant="caption" />
    </Row>
  );
}

/** The server's `totals` by ageing bucket. `isCompact` leaves out the empty buckets. */
export default function AgeingCard({ label, totals, isCompact }) {
  const { tones } = useTheme();
  const { outstandingTotal, refundTotal, buckets } = totals;
  const nonEmptyBuckets = buckets.filter(({ amount }) => Big(amount).gt(0));
  const getSegmentStyle = ({ bucket, amount }) => ({
    flexGrow: Big(amount).div(outstandingTotal).toNumber(),
    backgroundColor: tones[BUCKET_TONES[bucket]].chart,
  });

  return (
    <Card>
      <Headline label={label} value={formatMoney(outstandingTotal)} />
      <View style={styles.bar}>
        {nonEmptyBuckets.map((total) => (
          <View key={total.bucket} style={[styles.segment, getSegmentStyle(total)]} />
        ))}
      </View>
      {(isCompact ? nonEmptyBuckets : buckets).map((total) => (
        <BucketRow key={total.bucket} {...total} />
      ))}
      {Big(refundTotal).gt(0) && (
        <>
          <Divider />
          <BucketRow bucket="to_refund" amount={refundTotal} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, marginBottom: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: 5 },
  segment: { height: 10, minWidth: spacing.xs, borderRadius: 3 },
});
