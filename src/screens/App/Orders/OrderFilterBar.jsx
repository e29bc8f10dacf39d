import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow, Column, FilterChip, Row, TextButton } from '../../../components';
import { LOCATION_ICONS, ORDER_STATUSES } from '../../../constants/orders';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useStaff } from '../../../hooks/users/useStaff';
import { useHasRole } from '../../../stores/sessionStore';
import { spacing } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';
import OrderDateFilter from './OrderDateFilter';

function OrderFilterChips({ filters, onChange }) {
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

/** The chips are wider than a phone, so a fixed button counts the active filters and clears them. */
export default function OrderFilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const conditions = omit(filters, 'q', 'sort');
  // `dateFrom` and `dateTo` are one filter.
  const filterCount = Object.values(omit(conditions, 'dateTo')).filter(Boolean).length;
  return (
    <Row gap="none">
      <Column fill>
        <OrderFilterChips filters={filters} onChange={onChange} />
      </Column>
      {filterCount > 0 && (
        <Column style={styles.clearButton}>
          <TextButton
            label={t('filters.clear', { filterCount })}
            onPress={() => onChange(mapValues(conditions, () => undefined))}
          />
        </Column>
      )}
    </Row>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    clearButton: {
      paddingLeft: spacing.md,
      paddingRight: spacing.lg,
      borderLeftWidth: 1,
      borderLeftColor: colors.border,
    },
  });
