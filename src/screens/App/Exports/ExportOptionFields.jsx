import { useTranslation } from 'react-i18next';

import { CheckboxField, SegmentedField, SelectField, Text, TextField } from '../../../components';
import { useWarehouseList } from '../../../hooks/stock/useWarehouses';
import { parseDecimal } from '../../../utils/money';
import { ACCOUNT_OPTIONS } from '../../../validation/exports';

const INVOICE_SCOPES = ['all', 'without_ksef_number'];

function WarehouseField() {
  const { t } = useTranslation('exports');
  // The server takes null for the main warehouse.
  const options = (useWarehouseList().items ?? []).map(({ id, name, isMain }) => ({
    value: isMain ? null : id,
    label: name,
  }));
  return (
    <SelectField
      name="warehouseId"
      label={t('fields.warehouse')}
      hint={t('hints.warehouse')}
      options={options}
    />
  );
}

/** The fields that are particular to one export `format`. */
export default function ExportOptionFields({ format, previousSurplus }) {
  const { t } = useTranslation('exports');
  switch (format) {
    case 'JPK_MAG':
      return <WarehouseField />;
    case 'JPK_FA':
    case 'ksef_zip':
      return (
        <SegmentedField
          name="options.invoiceScope"
          label={t('fields.invoiceScope')}
          options={INVOICE_SCOPES.map((value) => ({ value, label: t(`invoiceScopes.${value}`) }))}
        />
      );
    case 'JPK_V7':
      return (
        <>
          <TextField
            name="options.carriedForwardVat"
            type="integer"
            suffix="zł"
            label={t('fields.carriedForwardVat')}
            hint={t('hints.carriedForwardVat')}
            suggestions={previousSurplus && [parseDecimal(previousSurplus), '0']}
          />
          <CheckboxField name="options.isReplacement" label={t('fields.isReplacement')} />
        </>
      );
    case 'comarch_optima':
      return (
        <TextField
          name="options.targetDatabaseId"
          type="code"
          label={t('fields.targetDatabaseId')}
          hint={t('hints.targetDatabaseId')}
        />
      );
    case 'symfonia':
      return (
        <>
          <Text variant="caption" color="textSecondary">
            {t('hints.accounts')}
          </Text>
          {ACCOUNT_OPTIONS.map((name) => (
            <TextField
              key={name}
              name={`options.${name}`}
              type="code"
              label={t(`fields.${name}`)}
            />
          ))}
        </>
      );
    default:
      return null;
  }
}
