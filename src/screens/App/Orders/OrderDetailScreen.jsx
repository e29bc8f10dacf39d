import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, QueryBoundary, Screen, TopTabs } from '../../../components';
import { NEXT_STATUSES } from '../../../constants/orders';
import { useOrder } from '../../../hooks/orders/useOrders';
import { useReturnUnrepairedAction } from '../../../hooks/orders/useReturnUnrepairedAction';
import { canEditFields } from '../../../utils/orders';
import { joinDetails } from '../../../utils/text';
import NotesTab from './Detail/NotesTab';
import OverviewTab from './Detail/OverviewTab';
import PhotosTab from './Detail/PhotosTab';
import SignatureTab from './Detail/SignatureTab';
import StatusSheet from './Detail/StatusSheet';
import WorkTab from './Detail/WorkTab';

function OrderDetail({ order, isNew }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const [proposedStatus, setProposedStatus] = useState(null);
  const returnAction = useReturnUnrepairedAction(order);
  const isEditable = canEditFields(order);
  const readOnlyText = order.technicianName
    ? t('readOnly.assigned', { name: order.technicianName })
    : t('readOnly.unassigned');

  return (
    <Screen
      title={order.number ?? t('numberPending')}
      subtitle={joinDetails(t(`statuses.${order.status}`), order.customerName)}
      actions={[
        isEditable && {
          icon: 'pencil-outline',
          label: t('edit'),
          onPress: () => navigation.navigate('OrderEditor', { orderId: order.id }),
        },
      ]}
      menuActions={[
        isEditable && {
          icon: 'progress-check',
          label: t('statusActions.change'),
          onPress: () => setProposedStatus(NEXT_STATUSES[order.status][0]),
        },
        returnAction,
        isEditable && {
          icon: 'cancel',
          tone: 'red',
          label: t('statusActions.cancel'),
          onPress: () => setProposedStatus('cancelled'),
        },
      ]}
      hasBanner={false}
    >
      <TopTabs
        banner={
          !order.canEdit && <Notice isBanner tone="gray" icon="lock-outline" text={readOnlyText} />
        }
        tabs={[
          {
            name: 'Overview',
            label: t('tabs.overview'),
            icon: 'information-outline',
            content: <OverviewTab order={order} isNew={isNew} />,
          },
          {
            name: 'Work',
            label: t('tabs.work'),
            icon: 'tools',
            content: <WorkTab order={order} />,
          },
          {
            name: 'Photos',
            label: t('tabs.photos'),
            icon: 'camera-outline',
            content: <PhotosTab order={order} />,
          },
          {
            name: 'Notes',
            label: t('tabs.notes'),
            icon: 'note-text-outline',
            content: <NotesTab order={order} />,
          },
          {
            name: 'Signature',
            label: t('tabs.signature'),
            icon: 'draw-pen',
            swipeEnabled: false,
            content: <SignatureTab order={order} />,
          },
        ]}
      />
      {proposedStatus && (
        <StatusSheet
          order={order}
          initialStatus={proposedStatus}
          onClose={() => setProposedStatus(null)}
        />
      )}
    </Screen>
  );
}

/** Params: `orderId`, and `isNew` right after the order is created. */
export default function OrderDetailScreen({ route }) {
  const { t } = useTranslation('orders');
  return (
    <QueryBoundary query={useOrder(route.params.orderId)} screenTitle={t('order')}>
      {(order) => <OrderDetail key={order.id} order={order} isNew={route.params.isNew} />}
    </QueryBoundary>
  );
}
