import findKey from 'lodash/findKey';
import isMatch from 'lodash/isMatch';
import { useTranslation } from 'react-i18next';

import { FilterChip, PeriodPicker } from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { addDaysToDate, formatPeriod, getToday } from '../../../utils/dates';

const NO_DATE_FILTER = { isToday: undefined, dateFrom: undefined, dateTo: undefined };

function createPeriod(firstDayOffset, lastDayOffset) {
  return {
    dateFrom: addDaysToDate(getToday(), firstDayOffset),
    dateTo: addDaysToDate(getToday(), lastDayOffset),
  };
}

export default function OrderDateFilter({ filters, onChange }) {
  const { t } = useTranslation('orders');
  const picker = useDisclosure();
  const presets = {
    today: { isToday: true },
    tomorrow: createPeriod(1, 1),
    nextWeek: createPeriod(0, 6),
    lastMonth: createPeriod(-29, 0),
  };
  const presetName = findKey(presets, (preset) => isMatch(filters, preset));
  const isCustom = !presetName && Boolean(filters.dateFrom);
  const applyDateFilter = (dateFilter) => onChange({ ...NO_DATE_FILTER, ...dateFilter });
  const options = [
    ...Object.keys(presets).map((value) => ({ value, label: t(`dateFilter.${value}`) })),
    {
      value: 'custom',
      label: isCustom ? formatPeriod(filters.dateFrom, filters.dateTo) : t('filters.customPeriod'),
    },
  ];

  return (
    <>
      <FilterChip
        label={t('dateFilter.title')}
        options={options}
        value={isCustom ? 'custom' : presetName}
        onChange={(value) => (value === 'custom' ? picker.open() : applyDateFilter(presets[value]))}
      />
      {picker.isOpen && (
        <PeriodPicker value={filters} onChange={applyDateFilter} onClose={picker.close} />
      )}
    </>
  );
}
