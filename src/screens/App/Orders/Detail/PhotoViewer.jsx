import { useTranslation } from 'react-i18next';

import { Overlay, Screen } from '../../../../components';
import { useOrderWrites } from '../../../../hooks/orders/useOrderWrites';
import { usePhotoSource } from '../../../../hooks/orders/usePhotoSource';
import { confirmDeletion, showError } from '../../../../stores/feedbackStore';
import { formatInstant } from '../../../../utils/dates';
import ZoomableImage from './ZoomableImage';

export default function PhotoViewer({ order, photo, onClose }) {
  const { t } = useTranslation('orders');
  const { deletePhoto } = useOrderWrites(order);
  const source = usePhotoSource({ orderId: order.id, photo, size: 'full' });
  const title = t(`photos.${photo.stage}`);

  async function requestDeletion() {
    const isConfirmed = await confirmDeletion({ title: t('photos.deleteTitle') });
    if (isConfirmed) await deletePhoto(photo).then(onClose, showError);
  }

  return (
    <Overlay label={title} onClose={onClose}>
      <Screen
        title={title}
        subtitle={formatInstant(photo.createdAt)}
        color="media"
        background="media"
        navigationIcon="close"
        onClose={onClose}
        actions={[
          order.canEdit && {
            icon: 'trash-can-outline',
            label: t('photos.delete'),
            onPress: requestDeletion,
          },
        ]}
      >
        <ZoomableImage source={source} alt={title} />
      </Screen>
    </Overlay>
  );
}
