import { getIn, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../themes';
import { formatReadingDate, isImplausibleReading } from '../../../utils/counters';
import { formatQuantity } from '../../../utils/formatNumbers';
import { createCountRule } from '../../../validation/rules';
import Column from '../../atoms/Column';
import FieldMessage from '../../atoms/FieldMessage';
import IconButton from '../../atoms/IconButton';
import Row from '../../atoms/Row';
import CheckboxField from '../../molecules/fields/CheckboxField';
import TextField from '../../molecules/fields/TextField';
import Notice from '../../molecules/Notice';

const valueRule = createCountRule();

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
  const value = valueRule.cast(getIn(values, valuePath));
  const isImplausible = !isCounterReplaced && isImplausibleReading(previousReading, value);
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
      {isImplausible && (
        <Column style={styles.warning}>
          <Notice
            tone="amber"
            icon="alert-outline"
            text={t('readings.implausible', {
              increase: formatQuantity(value - previousReading.value),
            })}
          />
        </Column>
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

const styles = StyleSheet.create({
  warning: { marginTop: spacing.sm },
});
