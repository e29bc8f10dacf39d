import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, FilterChip } from '../../../components';
import { LOCATION_ICONS, ORDER_STATUSES } from '../../../constants/orders';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useStaff } from '../../../hooks/users/useStaff';
import { useHasRole } from '../../../stores/sessionStore';
import OrderDateFilter from './OrderDateFilter';

export default function OrderFilterBar({ filters, onChange }) {
  const { t } = useTranslation('orders');
  const staff = useStaff();
  const canInvoice = useHasRole(OFFICE_ROLES);
  return (
    <ChipRow>
      <FilterChip
        isMultiple
        label={t('fields.status')}
        options={ORDER_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      {canInvoice && (
        <Chip
          label={t('invoices:order.uninvoiced')}
          isSelected={Boolean(filters.isUninvoiced)}
          onPress={() => onChange({ isUninvoiced: !filters.isUninvoiced || undefined })}
        />
      )}
      <FilterChip
        label={t('fields.technician')}
        options={staff.map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.technicianId}
        onChange={(technicianId) => onChange({ technicianId })}
      />
      <OrderDateFilter filters={filters} onChange={onChange} />
      <FilterChip
        label={t('fields.location')}
        options={Object.keys(LOCATION_ICONS).map((value) => ({
          value,
          label: t(`locations.${value}`),
        }))}
        value={filters.location}
        onChange={(location) => onChange({ location })}
      />
    </ChipRow>
  );
}
