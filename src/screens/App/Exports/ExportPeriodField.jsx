import isEqual from 'lodash/isEqual';
import times from 'lodash/times';
import unionWith from 'lodash/unionWith';
import { useTranslation } from 'react-i18next';

import { Column, PeriodPicker, Row, Select, TextButton, useFormField } from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { formatExportPeriod, getMonthPeriod } from './exportFormats';

// Tax filings can be corrected for five years after the end of their year.
const MONTH_COUNT = 73;

export default function ExportPeriodField({ isMonthOnly }) {
  const { t } = useTranslation('exports');
  const { value, setValue } = useFormField('period');
  const picker = useDisclosure();
  const periods = unionWith(
    times(MONTH_COUNT, (monthsAgo) => getMonthPeriod(monthsAgo)),
    [value],
    isEqual,
  );

  return (
    <Column>
      <Select
        label={t('fields.period')}
        options={periods.map((period) => ({
          value: period,
          label: formatExportPeriod(period.dateFrom, period.dateTo),
        }))}
        value={periods.find((period) => isEqual(period, value))}
        onChange={setValue}
      />
      {!isMonthOnly && (
        <Row>
          <TextButton
            icon="calendar-range-outline"
            label={t('filters.customPeriod')}
            onPress={picker.open}
          />
        </Row>
      )}
      {picker.isOpen && <PeriodPicker value={value} onChange={setValue} onClose={picker.close} />}
    </Column>
  );
}
