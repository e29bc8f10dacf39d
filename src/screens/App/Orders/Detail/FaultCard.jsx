import { useTranslation } from 'react-i18next';

import { Badge, Card, DetailRow, Divider, LabeledText, Row, Text } from '../../../../components';
import { PRIORITY_TONES } from '../../../../constants/orders';
import { formatMoney } from '../../../../utils/formatNumbers';

/** What the customer reported, left and agreed to at intake. */
export default function FaultCard({ order }) {
  const { t } = useTranslation('orders');
  const { accessories, deviceCondition, costLimitGross } = order;
  const priorityTone = PRIORITY_TONES[order.priority];
  return (
    <Card>
      <Row wrap>
        <Text fill role="heading" variant="heading">
          {t('fields.fault')}
        </Text>
        {priorityTone && (
          <Badge tone={priorityTone} label={t(`priorityBadges.${order.priority}`)} />
        )}
        <Badge label={t(`locations.${order.location}`)} />
      </Row>
      <Text selectable>{order.fault}</Text>
      {Boolean(accessories || deviceCondition || costLimitGross) && <Divider />}
      {Boolean(accessories) && (
        <LabeledText label={t('intake:fields.accessories')} value={accessories} />
      )}
      {Boolean(deviceCondition) && (
        <LabeledText label={t('intake:fields.deviceCondition')} value={deviceCondition} />
      )}
      <DetailRow
        label={t('intake:fields.costLimitGross')}
        value={costLimitGross && formatMoney(costLimitGross)}
      />
    </Card>
  );
}
