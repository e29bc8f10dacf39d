import { getIn, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { formatReadingDate } from '../../../utils/counters';
import { formatQuantity } from '../../../utils/formatNumbers';
import Column from '../../atoms/Column';
import FieldMessage from '../../atoms/FieldMessage';
import IconButton from '../../atoms/IconButton';
import Row from '../../atoms/Row';
import CheckboxField from '../../molecules/fields/CheckboxField';
import TextField from '../../molecules/fields/TextField';

/** One row of `ReadingSheet`. `name` is its path in the form. */
export default function ReadingFields({ name, previousReading }) {
  const { t } = useTranslation('devices');
  const { values, errors, touched, setFieldValue } = useFormikContext();
  const { counterName, isNewCounter, isCounterReplaced } = getIn(values, name);
  const valuePath = `${name}.value`;

  if (isNewCounter) {
    return (
      <Row gap="md" align="flex-start">
        <TextField fill name={`${name}.counterName`} label={t('counters.name')} />
        <TextField fill name={valuePath} type="integer" label={t('readings.value')} />
      </Row>
    );
  }

  const isBelowPrevious =
    getIn(touched, valuePath) && getIn(errors, valuePath) === 'reading_below_previous';
  const showsReplacement = Boolean(isCounterReplaced || isBelowPrevious);
  return (
    <Column>
      <TextField
        name={valuePath}
        type="integer"
        label={counterName}
        trailing={
          previousReading &&
          !showsReplacement && (
            <IconButton
              icon="swap-horizontal"
              color="textSecondary"
              label={t('readings.markReplaced')}
              onPress={() => setFieldValue(`${name}.isCounterReplaced`, true)}
            />
          )
        }
      />
      {previousReading && (
        <FieldMessage
          hint={t('readings.previous', {
            value: formatQuantity(previousReading.value),
            date: formatReadingDate(previousReading),
          })}
        />
      )}
      {showsReplacement && (
        <CheckboxField name={`${name}.isCounterReplaced`} label={t('readings.replaced')} />
      )}
      {isCounterReplaced && (
        <TextField
          name={`${name}.initialValue`}
          type="integer"
          placeholder="0"
          label={t('readings.initialValue')}
          hint={t('readings.replacedHint')}
        />
      )}
    </Column>
  );
}
