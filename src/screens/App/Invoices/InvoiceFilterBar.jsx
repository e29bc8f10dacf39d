import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, FilterChip } from '../../../components';
import { INVOICE_TYPES } from '../../../constants/invoices';

const STATUSES = ['unpaid', 'overdue', 'paid', 'to_refund', 'draft'];

function buildStatusFilters(value) {
  return value === 'draft'
    ? { status: [value], paymentStatus: undefined }
    : { status: undefined, paymentStatus: value };
}

export default function InvoiceFilterBar({ filters, onChange }) {
  const { t } = useTranslation('invoices');
  return (
    <ChipRow>
      <FilterChip
        isMultiple
        label={t('listFilters.type')}
        options={INVOICE_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={filters.type}
        onChange={(type) => onChange({ type })}
      />
      <FilterChip
        label={t('listFilters.status')}
        options={STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
        value={filters.paymentStatus ?? filters.status?.[0]}
        onChange={(value) => onChange(buildStatusFilters(value))}
      />
      <Chip
        label={t('listFilters.ksefNumberMissing')}
        isSelected={Boolean(filters.isKsefNumberMissing)}
        onPress={() => onChange({ isKsefNumberMissing: !filters.isKsefNumberMissing || undefined })}
      />
    </ChipRow>
  );
}
