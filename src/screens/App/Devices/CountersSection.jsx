import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow, Row, Section, Text } from '../../../components';
import { COUNTER_ICON } from '../../../constants/counters';
import { formatReadingDate } from '../../../utils/counters';
import { formatQuantity } from '../../../utils/formatNumbers';

export default function CountersSection({ device, onEnterReadings }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();

  const renderCounter = (counter, counterIndex) => (
    <ListRow
      key={counter.name}
      icon={COUNTER_ICON}
      title={counter.name}
      subtitle={
        counter.readAt
          ? t('readings.readOn', { date: formatReadingDate(counter) })
          : t('readings.emptyTitle')
      }
      trailing={
        <Row gap="xs">
          {Boolean(counter.readAt) && (
            <Text variant="bodyStrong">{formatQuantity(counter.value)}</Text>
          )}
          <Icon name="chevron-right" />
        </Row>
      }
      onPress={() => navigation.navigate('CounterHistory', { deviceId: device.id, counterIndex })}
    />
  );

  if (device.counters.length === 0) {
    return (
      <Card isList>
        <ListRow
          icon={COUNTER_ICON}
          title={t('counters.add')}
          subtitle={t('counters.examples')}
          onPress={onEnterReadings}
        />
      </Card>
    );
  }
  return (
    <Section
      title={t('counters.title')}
      action={{ icon: 'plus', label: t('readings.enter'), onPress: onEnterReadings }}
    >
      <Card isList>{device.counters.map(renderCounter)}</Card>
    </Section>
  );
}
