import { useTranslation } from 'react-i18next';

import {
  Card,
  Chip,
  ChipRow,
  FormSheet,
  LabeledText,
  Notice,
  TextField,
} from '../../../components';
import { useForm } from '../../../hooks/common/useForm';
import { useUpdateNumberSeries } from '../../../hooks/settings/useSettings';
import { showSnackbar } from '../../../stores/feedbackStore';
import { getToday } from '../../../utils/dates';
import { numberSeriesSchema } from '../../../validation/settings';

const PLACEHOLDERS = { number: '{n}', month: '{mm}', year: '{yyyy}' };

function formatExample(typedValues) {
  if (!numberSeriesSchema.isValidSync(typedValues)) return '–';
  const { pattern, nextNumber } = numberSeriesSchema.cast(typedValues);
  const [year, month] = getToday().split('-');
  return pattern
    .replaceAll(PLACEHOLDERS.number, nextNumber)
    .replaceAll(PLACEHOLDERS.month, month)
    .replaceAll(PLACEHOLDERS.year, year);
}

export default function NumberSeriesSheet({ series, onClose }) {
  const { t } = useTranslation('settings', { keyPrefix: 'numbering' });
  const seriesUpdate = useUpdateNumberSeries(series.documentType);
  const form = useForm({
    initialValues: { pattern: series.pattern, nextNumber: String(series.nextNumber) },
    validationSchema: numberSeriesSchema,
    async onSubmit(_values, changes) {
      const { example } = await seriesUpdate.mutateAsync(changes);
      showSnackbar(t('saved', { number: example }));
    },
  });
  const { pattern } = form.values;
  const unusedPlaceholders = Object.entries(PLACEHOLDERS).filter(
    ([, placeholder]) => !pattern.includes(placeholder),
  );

  function appendPlaceholder(placeholder) {
    const separator = /[^/ ._-]$/.test(pattern) ? '/' : '';
    form.setFieldValue('pattern', pattern + separator + placeholder);
  }

  return (
    <FormSheet
      form={form}
      needsConnection
      icon="format-list-numbered"
      title={t(`documentTypes.${series.documentType}`)}
      onClose={onClose}
    >
      <Card>
        <LabeledText
          label={t('example')}
          value={formatExample(form.values)}
          variant="headline"
          color="primary"
          align="center"
          aria-live="polite"
        />
      </Card>
      <TextField name="pattern" type="verbatim" label={t('pattern')} hint={t('patternHint')} />
      {unusedPlaceholders.length > 0 && (
        <ChipRow isInset>
          {unusedPlaceholders.map(([name, placeholder]) => (
            <Chip
              key={name}
              icon="plus"
              label={t(`placeholders.${name}`)}
              onPress={() => appendPlaceholder(placeholder)}
            />
          ))}
        </ChipRow>
      )}
      {series.isUsed ? (
        <Notice tone="gray" icon="lock-outline" text={t('usedNotice')} />
      ) : (
        <TextField
          name="nextNumber"
          type="integer"
          label={t('startingNumber')}
          hint={t('startingNumberHint')}
        />
      )}
    </FormSheet>
  );
}
