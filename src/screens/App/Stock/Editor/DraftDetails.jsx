import { useTranslation } from 'react-i18next';

import {
  Card,
  CustomerPickerField,
  FormSheet,
  ListRow,
  SupplierPickerField,
  TextField,
} from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useForm } from '../../../../hooks/common/useForm';
import { getInitialValues } from '../../../../utils/formValues';
import { joinDetails } from '../../../../utils/text';
import { stockDetailsSchema } from '../../../../validation/stock';
import WarehouseChoiceRow from '../WarehouseChoiceRow';

const EMPTY_DETAILS = { supplier: null, customer: null, referenceNumber: '', note: '' };
const PARTY_ICONS = { PZ: 'truck-delivery-outline', WZ: 'domain' };

function DetailsSheet({ draft, onChange, onClose }) {
  const { t } = useTranslation('stock');
  const form = useForm({
    initialValues: getInitialValues(EMPTY_DETAILS, draft),
    validationSchema: stockDetailsSchema,
    onSubmit: (values) => onChange(values),
  });
  return (
    <FormSheet form={form} title={t('details')} submitLabel={t('actions.done')} onClose={onClose}>
      {draft.type === 'PZ' && <SupplierPickerField isOptional />}
      {draft.type === 'WZ' && <CustomerPickerField isOptional />}
      <TextField name="referenceNumber" type="code" label={t('fields.referenceNumber')} />
      <TextField name="note" multiline label={t('fields.note')} />
    </FormSheet>
  );
}

/** The warehouses, the other party, the reference number and the note of `draft`. */
export default function DraftDetails({ draft, onChange }) {
  const { t } = useTranslation('stock');
  const sheet = useDisclosure();
  const { type, warehouseId, targetWarehouseId, referenceNumber, note } = draft;
  const partyName = (draft.supplier ?? draft.customer)?.name;
  const isCounting = type === 'INW' && draft.lines.length > 0;

  /** Choosing the warehouse at the other end of a transfer reverses its direction. */
  function changeWarehouses(changes) {
    const warehouseIds = { warehouseId, targetWarehouseId, ...changes };
    const isReversal = warehouseIds.warehouseId === warehouseIds.targetWarehouseId;
    if (!isReversal) onChange(changes);
    else if (targetWarehouseId)
      onChange({ warehouseId: targetWarehouseId, targetWarehouseId: warehouseId });
  }

  return (
    <>
      <Card isList>
        <WarehouseChoiceRow
          label={t(`warehouseLabels.${type}`)}
          warehouseId={warehouseId}
          onChange={isCounting ? undefined : (id) => changeWarehouses({ warehouseId: id })}
        />
        {type === 'MM' && (
          <WarehouseChoiceRow
            label={t('warehouseLabels.target')}
            warehouseId={targetWarehouseId}
            onChange={(id) => changeWarehouses({ targetWarehouseId: id })}
          />
        )}
        <ListRow
          icon={PARTY_ICONS[type] ?? 'note-text-outline'}
          title={partyName ?? t(`partyLabels.${type}`)}
          subtitle={
            joinDetails(referenceNumber, note) || t(partyName ? `partyLabels.${type}` : 'optional')
          }
          onPress={sheet.open}
        />
      </Card>
      {sheet.isOpen && <DetailsSheet draft={draft} onChange={onChange} onClose={sheet.close} />}
    </>
  );
}
