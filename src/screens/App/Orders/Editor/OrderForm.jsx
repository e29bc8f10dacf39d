import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CustomerPickerField,
  FormScreen,
  SegmentedField,
  TechnicianField,
  TextField,
  VisitField,
} from '../../../../components';
import { LOCATION_ICONS, ORDER_PRIORITIES, UNSTARTED_STATUSES } from '../../../../constants/orders';
import { OFFICE_ROLES } from '../../../../constants/roles';
import { useDraftForm } from '../../../../hooks/common/useDraft';
import { useHasRole } from '../../../../stores/sessionStore';
import { orderSchema } from '../../../../validation/orders';
import CoverageField from './CoverageField';
import DeviceChoiceField from './DeviceChoiceField';
import DueDateField from './DueDateField';
import OptionalFields from './OptionalFields';

const LINKED_FIELDS = [
  ['device', 'coverage', 'contractId', 'isInspection'],
  ['location', 'siteAddress'],
  ['scheduledAt', 'durationMinutes'],
];

export default function OrderForm({
  isNew,
  orderId,
  status = 'new',
  draftKey,
  initialValues,
  onSubmit,
  ...screenProps
}) {
  const { t } = useTranslation('orders');
  const canAssign = useHasRole(OFFICE_ROLES);
  const faultRef = useRef(null);
  const form = useDraftForm({
    draftKey,
    hasServerValues: !isNew,
    mergeRules: { linkedFields: LINKED_FIELDS, readOnlyFields: canAssign ? [] : ['technicianId'] },
    initialValues,
    validationSchema: orderSchema,
    onSubmit,
  });
  const { customer, fault, location, scheduledAt } = form.values;
  const isMobile = location === 'mobile';

  function clearCustomerFields() {
    form.setFieldValue('device', null, false);
    form.setFieldValue('coverage', 'paid', false);
    form.setFieldValue('contractId', null, false);
  }

  return (
    <FormScreen {...screenProps} form={form}>
      <CustomerPickerField disabled={!isNew} onChange={clearCustomerFields} />
      {customer && (
        <DeviceChoiceField
          key={customer.id}
          customer={customer}
          onSelect={() => !fault && faultRef.current.focus()}
        />
      )}
      <TextField ref={faultRef} name="fault" multiline label={t('fields.faultDescription')} />
      {customer && <CoverageField isNew={isNew} />}
      <SegmentedField
        isLabelHidden
        name="location"
        label={t('fields.location')}
        options={Object.entries(LOCATION_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`locations.${value}`),
        }))}
      />
      {isMobile && (
        <TextField name="siteAddress" label={t('fields.siteAddress')} hint={t('siteAddressHint')} />
      )}
      {(isMobile || scheduledAt) && <VisitField orderId={orderId} />}
      <DueDateField />
      <SegmentedField
        name="priority"
        label={t('fields.priority')}
        options={ORDER_PRIORITIES.map((value) => ({ value, label: t(`priorities.${value}`) }))}
      />
      {canAssign && <TechnicianField isOptional={UNSTARTED_STATUSES.includes(status)} />}
      <OptionalFields />
    </FormScreen>
  );
}
