import { useField, useFormikContext } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Notice, Row, Section } from '../../../../components';
import { COVERAGE_ICONS } from '../../../../constants/contracts';
import { useCoverageOptions } from '../../../../hooks/contracts/useCoverageOptions';
import { isCovered } from '../../../../utils/coverage';
import { getFieldErrorMessage } from '../../../../utils/errorMessages';
import { getChangedFields } from '../../../../utils/formValues';

// The server checks a stored order's contract again only when one of these changes.
const COVERAGE_INPUT_FIELDS = ['contractId', 'device', 'scheduledAt'];

/** Sets `coverage` and `contractId`. It is hidden while the order can only be a paid one. */
export default function CoverageField({ isNew }) {
  const { t } = useTranslation('contracts');
  const { values, openingValues, setValues, setFieldError } = useFormikContext();
  const { options, selectedOption, suggestion } = useCoverageOptions({
    ...values,
    customerId: values.customer.id,
    deviceId: values.device?.id,
  });
  const changedValues = getChangedFields(values, openingValues);
  const isChecked = isNew || COVERAGE_INPUT_FIELDS.some((name) => name in changedValues);
  const errorCode = isChecked ? selectedOption?.errorCode : undefined;
  const [, { error }] = useField({ name: 'contractId', validate: () => errorCode });
  // Formik validates a change before the render that derives `errorCode` from it.
  useEffect(() => setFieldError('contractId', errorCode), [setFieldError, errorCode, error]);
  if (!suggestion && !isCovered(values) && !isCovered(openingValues)) return null;

  return (
    <Section isMinor title={t('coverage.title')}>
      <Row wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            icon={COVERAGE_ICONS[option.fields.coverage]}
            label={option.label}
            isSelected={option === selectedOption}
            onPress={() => setValues({ ...values, ...option.fields })}
          />
        ))}
      </Row>
      {errorCode && (
        <Notice tone="red" icon="alert-circle-outline" text={getFieldErrorMessage(errorCode)} />
      )}
      {suggestion && !isCovered(values) && <Notice text={suggestion} />}
    </Section>
  );
}
