import { useFormikContext } from 'formik';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';

import { Column, DateField, Section, SelectField } from '../../../components';
import { getDefaultServiceDate } from '../../../utils/serviceDates';

const INTERVALS_MONTHS = [1, 2, 3, 4, 6, 9, 12, 18, 24, 36, 48, 60];

/** Edits the form's `serviceIntervalMonths` and `nextServiceDate`. */
export default function ServiceFields() {
  const { t } = useTranslation('schedule', { keyPrefix: 'service' });
  const { values, initialValues } = useFormikContext();
  const intervals = sortBy(union(INTERVALS_MONTHS, [initialValues.serviceIntervalMonths])).filter(
    Boolean,
  );
  return (
    <Section title={t('title')}>
      <Column gap="md">
        <SelectField
          name="serviceIntervalMonths"
          label={t('interval')}
          options={[
            { value: null, label: t('noInterval') },
            ...intervals.map((value) => ({ value, label: t('every', { count: value }) })),
          ]}
        />
        <DateField
          isOptional
          name="nextServiceDate"
          label={t('nextDate')}
          hint={t('nextDateHint')}
          defaultDate={getDefaultServiceDate(values.serviceIntervalMonths)}
        />
      </Column>
    </Section>
  );
}
