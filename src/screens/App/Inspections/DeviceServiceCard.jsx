import { useTranslation } from 'react-i18next';

import { Card, ListRow, Section } from '../../../components';
import { INSPECTION_ICON } from '../../../constants/orders';
import { useOpenInspections } from '../../../hooks/inspections/useInspections';
import { countDaysUntil, formatDate } from '../../../utils/dates';
import { getNextServiceDate, SERVICE_LEAD_DAY_COUNT } from '../../../utils/serviceDates';
import InspectionActions from './InspectionActions';
import ServiceDateBadge from './ServiceDateBadge';

function ServiceDateCard({ device, date }) {
  const { t } = useTranslation('schedule');
  const { ordersByDeviceId } = useOpenInspections(device.id);
  const openOrder = ordersByDeviceId?.[device.id];
  const isDue = !device.isArchived && countDaysUntil(date) <= SERVICE_LEAD_DAY_COUNT;
  const monthCount = device.serviceIntervalMonths;
  return (
    <Section title={t('service.nextDate')}>
      <Card isList>
        <ListRow
          icon={INSPECTION_ICON}
          title={formatDate(date)}
          subtitle={monthCount && t('service.every', { count: monthCount })}
          trailing={isDue && <ServiceDateBadge date={date} />}
        />
        {ordersByDeviceId && (isDue || openOrder) && (
          <InspectionActions canRemind device={device} openOrder={openOrder} />
        )}
      </Card>
    </Section>
  );
}

/** Renders nothing for a device that has no service date. */
export default function DeviceServiceCard({ device }) {
  const date = getNextServiceDate(device);
  return date && <ServiceDateCard device={device} date={date} />;
}
