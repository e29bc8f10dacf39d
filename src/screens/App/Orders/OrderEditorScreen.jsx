import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../../components';
import { useOrder } from '../../../hooks/orders/useOrders';
import { useCreateOrder, useOrderWrites } from '../../../hooks/orders/useOrderWrites';
import { useOwnTechnicianId } from '../../../hooks/schedule/useSchedule';
import { useStaff } from '../../../hooks/users/useStaff';
import { useCompany, useCurrentUser } from '../../../stores/sessionStore';
import OrderForm from './Editor/OrderForm';
import { convertFormValues, EMPTY_ORDER, getOrderFormValues } from './Editor/orderFormValues';

/** A draft replaces all of `initialValues`, so it is restored only where they are the same. */
function getDraftKey(initialValues) {
  return `newOrder:${JSON.stringify(mapValues(initialValues, (value) => value?.id ?? value))}`;
}

function NewOrderForm({ initialValues, onSubmitted }) {
  const { t } = useTranslation('orders');
  const user = useCurrentUser();
  const staff = useStaff();
  const priceMode = useCompany().defaultPriceMode;
  const createOrder = useCreateOrder();
  const technicianId = useOwnTechnicianId() ?? null;

  function submitOrder(values, _changedValues, { recordId }) {
    const { fields, relatedNames } = convertFormValues(values, [user, ...staff]);
    return createOrder({ ...fields, id: recordId, priceMode }, relatedNames);
  }

  return (
    <OrderForm
      isNew
      title={t('new')}
      submitLabel={t('create')}
      successMessage={t('created')}
      draftKey={getDraftKey(initialValues)}
      initialValues={{ ...EMPTY_ORDER, technicianId, ...initialValues }}
      onSubmit={submitOrder}
      onSubmitted={onSubmitted}
    />
  );
}

function EditOrderForm({ order }) {
  const { t } = useTranslation('orders');
  const staff = useStaff();
  const { updateOrder } = useOrderWrites(order);

  function submitChanges(_values, changedValues) {
    const { fields, relatedNames } = convertFormValues(changedValues, staff);
    return updateOrder(fields, relatedNames);
  }

  return (
    <OrderForm
      title={t('edit')}
      subtitle={order.number}
      successMessage={t('saved')}
      orderId={order.id}
      status={order.status}
      draftKey={`order:${order.id}`}
      initialValues={getOrderFormValues(order)}
      onSubmit={submitChanges}
    />
  );
}

/** Params: `orderId` to edit, or a new order's initial values, such as `customer` and `device`. */
export default function OrderEditorScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const { orderId, ...initialValues } = route.params ?? {};
  const orderQuery = useOrder(orderId);

  if (!orderId) {
    return (
      <NewOrderForm
        initialValues={initialValues}
        onSubmitted={({ id }) => navigation.replace('OrderDetail', { orderId: id, isNew: true })}
      />
    );
  }
  return (
    <QueryBoundary query={orderQuery} screenTitle={t('edit')}>
      {(order) => <EditOrderForm order={order} />}
    </QueryBoundary>
  );
}
