import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';

import { ErrorState, Overlay, Screen } from '../../../../components';
import { useOrderWrites } from '../../../../hooks/orders/useOrderWrites';
import { usePhotoSource } from '../../../../hooks/orders/usePhotoSource';
import { confirmDeletion, showError } from '../../../../stores/feedbackStore';
import { formatInstant } from '../../../../utils/dates';
import { useImageStatus } from './useImageStatus';
import ZoomableImage from './ZoomableImage';

export default function PhotoViewer({ order, photo, onClose }) {
  const { t } = useTranslation('orders');
  const { colors } = useTheme();
  const { deletePhoto } = useOrderWrites(order);
  const source = usePhotoSource({ orderId: order.id, photo, size: 'full' });
  const { isLoaded, error, retry, imageProps } = useImageStatus(source);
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
        background={error ? 'background' : 'media'}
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
        {!isLoaded && !error && (
          <ActivityIndicator
            aria-label={t('states.loading')}
            color={colors.onHeader}
            style={StyleSheet.absoluteFill}
          />
        )}
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <ZoomableImage {...imageProps} source={source} alt={title} />
        )}
      </Screen>
    </Overlay>
  );
}
