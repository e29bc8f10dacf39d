import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Card, FittedText, Notice, Row } from '../../../../components';
import { orderStatusTones, radius, spacing } from '../../../../themes';
import { joinDetails } from '../../../../utils/text';

export default function StatusProgress({ order }) {
  const { t } = useTranslation('orders');
  const { tones } = useTheme();
  const { status, statusHistory } = order;
  if (status === 'cancelled') {
    const reason = order.isReturnedUnrepaired
      ? t('intake:return.reason')
      : statusHistory.at(-1)?.reason;
    return <Notice tone="red" icon="cancel" text={joinDetails(t('cancelledNotice'), reason)} />;
  }

  const steps = [
    'new',
    'assigned',
    status === 'waiting_parts' ? status : 'in_progress',
    'done',
    'handed_over',
  ];
  const tone = orderStatusTones[status];
  return (
    <Card>
      <Row
        accessible
        role="img"
        aria-label={`${t('fields.status')}: ${t(`statuses.${status}`)}`}
        gap="xs"
        align="flex-start"
      >
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <View
              style={[
                styles.bar,
                {
                  backgroundColor:
                    index <= steps.indexOf(status) ? tones[tone].text : tones.gray.container,
                },
              ]}
            />
            <FittedText
              variant={step === status ? 'smallStrong' : 'small'}
              color={step === status ? tone : 'textSecondary'}
            >
              {t(`progress.${step}`)}
            </FittedText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  bar: { height: 6, borderRadius: radius.pill },
});
