import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '../../services/adapters';
import { downscalePhoto, pickPhotos, requestCameraAccess } from '../../services/photoPicker';
import { showSnackbar } from '../../stores/feedbackStore';
import { useOrderWrites } from './useOrderWrites';

/** A mutation that takes "camera" or "library", and queues the chosen photos. */
export function useAddPhotos(order, stage) {
  const { t } = useTranslation('orders');
  const { createPhoto } = useOrderWrites(order);

  async function addPhotos(source) {
    if (source === 'camera' && !(await requestCameraAccess())) {
      showSnackbar(t('photos.cameraDenied'), {
        label: t('actions.openSettings'),
        onPress: () => getAdapters().system.openSettings(),
      });
      return;
    }
    for (const asset of await pickPhotos(source)) {
      await createPhoto(stage, await downscalePhoto(asset));
    }
  }

  return useMutation({
    mutationFn: addPhotos,
    onError: () => showSnackbar(t('photos.saveFailed')),
  });
}
