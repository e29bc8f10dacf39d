import { useTranslation } from 'react-i18next';

import { Chip, DatePicker, Row, Section, useFormField } from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { addDaysToDate, formatShortDate, getToday } from '../../../../utils/dates';

const PRESET_DAY_COUNTS = { 'dates.today': 0, 'dates.tomorrow': 1, 'dates.inWeek': 7 };

export default function DueDateField() {
  const { t } = useTranslation('orders');
  const { value, setValue } = useFormField('dueDate');
  const picker = useDisclosure();
  const options = Object.entries(PRESET_DAY_COUNTS).map(([labelKey, dayCount]) => ({
    label: t(labelKey),
    date: addDaysToDate(getToday(), dayCount),
  }));
  if (value && options.every(({ date }) => date !== value)) {
    options.push({ label: formatShortDate(value), date: value });
  }

  return (
    <Section isMinor title={t('fields.dueDate')}>
      <Row wrap>
        {options.map(({ label, date }) => (
          <Chip
            key={date}
            label={label}
            isSelected={date === value}
            onPress={() => setValue(date === value ? null : date)}
          />
        ))}
        <Chip isIconOnly icon="calendar-outline" label={t('dates.choose')} onPress={picker.open} />
      </Row>
      {picker.isOpen && (
        <DatePicker
          label={t('fields.dueDate')}
          value={value}
          onChange={setValue}
          onClose={picker.close}
        />
      )}
    </Section>
  );
}
