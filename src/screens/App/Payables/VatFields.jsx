import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CheckboxField,
  DateField,
  ListRow,
  Icon,
  Section,
  SelectField,
  Text,
  TextField,
} from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import VatAmountsField from './VatAmountsField';

const KSEF_MARKERS = ['BFK', 'OFF', 'DI'];

function hasVatData({ vatAmounts, ksefNumber, receivedDate, requestedDeductionDate }) {
  return vatAmounts.length > 0 || Boolean(ksefNumber || receivedDate || requestedDeductionDate);
}

/** What JPK_V7 needs to deduct a payable's VAT. It stays collapsed on a payable that has none. */
export default function VatFields({ isVatExempt }) {
  const { t } = useTranslation('payments');
  const { values, initialValues } = useFormikContext();
  const section = useDisclosure();

  if (!section.isOpen && !hasVatData(initialValues)) {
    if (isVatExempt) return null;
    return (
      <Card isList>
        <ListRow
          icon="percent-outline"
          title={t('vat.add')}
          subtitle={t('vat.none')}
          trailing={<Icon name="chevron-down" />}
          onPress={section.open}
        />
      </Card>
    );
  }
  return (
    <>
      <Section title={t('vat.title')}>
        <Text variant="caption" color="textSecondary">
          {t('vat.instructions')}
        </Text>
      </Section>
      <VatAmountsField />
      <TextField name="ksefNumber" type="code" label={t('vat.ksefNumber')} />
      {!values.ksefNumber.trim() && (
        <SelectField
          name="ksefMarker"
          label={t('vat.ksefMarker')}
          options={KSEF_MARKERS.map((value) => ({ value, label: t(`vat.ksefMarkers.${value}`) }))}
        />
      )}
      <TextField
        name="deductionPct"
        type="decimal"
        suffix="%"
        label={t('vat.deductionPct')}
        hint={t('vat.deductionPctHint')}
      />
      <DateField
        isOptional
        name="receivedDate"
        label={t('vat.receivedDate')}
        hint={t('vat.receivedDateHint')}
      />
      <DateField
        isOptional
        name="requestedDeductionDate"
        label={t('vat.deductionDate')}
        hint={t('vat.deductionDateHint')}
      />
      <CheckboxField name="isFixedAsset" label={t('vat.fixedAsset')} />
    </>
  );
}
