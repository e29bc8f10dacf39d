import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { DEFAULT_DURATION_MINUTES, UNSTARTED_STATUSES } from '../../../constants/orders';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useForm } from '../../../hooks/common/useForm';
import { useOrderWrites } from '../../../hooks/orders/useOrderWrites';
import { useStaff } from '../../../hooks/users/useStaff';
import { showSnackbar } from '../../../stores/feedbackStore';
import { useHasRole } from '../../../stores/sessionStore';
import { getChangedFields, getInitialValues } from '../../../utils/formValues';
import { formatVisit } from '../../../utils/orders';
import FormSheet from '../forms/FormSheet';
import TechnicianField from './TechnicianField';
import VisitField from './VisitField';

const EMPTY_PLAN = {
  technicianId: null,
  scheduledAt: null,
  durationMinutes: DEFAULT_DURATION_MINUTES,
};

/**
 * Changes the technician and the visit time of `order`. The form starts with the non-null
 * `technicianId` and `scheduledAt` of `proposal` in place of the order's.
 */
export default function OrderPlanSheet({ order, proposal, onSaved, onClose }) {
  const { t } = useTranslation('orders');
  const staff = useStaff();
  const canAssign = useHasRole(OFFICE_ROLES);
  const { updateOrder } = useOrderWrites(order);
  const [storedPlan] = useState(() => getInitialValues(EMPTY_PLAN, order));

  async function savePlan(plan) {
    const changes = getChangedFields(plan, storedPlan);
    if (isEmpty(changes)) return;
    const technicianName = staff.find(({ id }) => id === plan.technicianId)?.name ?? null;
    await updateOrder(changes, 'technicianId' in changes ? { technicianName } : {});
    showSnackbar(
      plan.scheduledAt ? t('schedule:scheduled', { visit: formatVisit(plan) }) : t('saved'),
    );
  }

  const form = useForm({
    initialValues: getInitialValues(storedPlan, proposal),
    validationSchema: object(),
    onSubmit: savePlan,
  });

  function closeSheet() {
    onClose();
    if (form.submission) onSaved?.();
  }

  return (
    <FormSheet form={form} title={t('plan')} subtitle={order.customerName} onClose={closeSheet}>
      {canAssign && <TechnicianField isOptional={UNSTARTED_STATUSES.includes(order.status)} />}
      <VisitField orderId={order.id} />
    </FormSheet>
  );
}
