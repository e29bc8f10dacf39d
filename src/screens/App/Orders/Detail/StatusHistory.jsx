import { useTranslation } from 'react-i18next';

import { Card, OrderStatusBadge, Row, Section, Text } from '../../../../components';
import { formatInstant } from '../../../../utils/dates';
import { abbreviateName, joinDetails } from '../../../../utils/text';

export default function StatusHistory({ order }) {
  const { t } = useTranslation('orders');
  if (order.statusHistory.length === 0) return null;
  return (
    <Section isMinor title={t('history')}>
      <Card>
        {order.statusHistory.toReversed().map(({ id, status, userName, occurredAt }) => (
          <Row key={id}>
            <OrderStatusBadge status={status} />
            <Text fill variant="caption" color="textSecondary" align="right">
              {joinDetails(abbreviateName(userName), formatInstant(occurredAt))}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
