import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { UNSTARTED_STATUSES } from '../../constants/orders';
import { OFFICE_ROLES } from '../../constants/roles';
import { useForm } from '../../hooks/common/useForm';
import { useOrderWrites } from '../../hooks/orders/useOrderWrites';
import { useStaff } from '../../hooks/users/useStaff';
import { useHasRole } from '../../stores/sessionStore';
import FormSheet from './FormSheet';
import TechnicianField from './TechnicianField';
import VisitField from './VisitField';

/** Changes the technician and the visit time of `order`. */
export default function OrderPlanSheet({ order, onClose }) {
  const { t } = useTranslation('orders');
  const staff = useStaff();
  const canAssign = useHasRole(OFFICE_ROLES);
  const { updateOrder } = useOrderWrites(order);
  const { technicianId, scheduledAt, durationMinutes } = order;
  const form = useForm({
    initialValues: { technicianId, scheduledAt, durationMinutes },
    validationSchema: object(),
    onSubmit(values, changes) {
      const technicianName = staff.find(({ id }) => id === values.technicianId)?.name ?? null;
      return updateOrder(changes, { technicianName });
    },
  });

  return (
    <FormSheet form={form} title={t('plan')} subtitle={order.customerName} onClose={onClose}>
      {canAssign && <TechnicianField isOptional={UNSTARTED_STATUSES.includes(order.status)} />}
      <VisitField />
    </FormSheet>
  );
}
