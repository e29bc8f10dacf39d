import { useMutation } from '@tanstack/react-query';
import pick from 'lodash/pick';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '../../services/adapters';
import {
  downscalePhoto,
  getPendingPhotos,
  pickPhotos,
  requestCameraAccess,
} from '../../services/photoPicker';
import { showSnackbar } from '../../stores/feedbackStore';
import { useDraft } from '../common/useDraft';
import { useOrderWrites } from './useOrderWrites';

// The order and stage that the open camera or library adds to.
const TARGET_DRAFT_KEY = 'photoTarget';

/** A mutation that queues the image assets that `getAssets(variables)` resolves to. */
function useQueuePhotos({ order, stage, getAssets, onSuccess }) {
  const { t } = useTranslation('orders');
  const { createPhoto } = useOrderWrites(order);
  const { storeDraft } = useDraft(TARGET_DRAFT_KEY);
  return useMutation({
    async mutationFn(variables) {
      const assets = await getAssets(variables).finally(() => storeDraft(null));
      for (const asset of assets) await createPhoto(stage, await downscalePhoto(asset));
      return assets;
    },
    onSuccess,
    onError: () => showSnackbar(t('photos.saveFailed')),
  });
}

/** A mutation that takes "camera" or "library", and queues the chosen photos. */
export function useAddPhotos(order, stage) {
  const { t } = useTranslation('orders');
  const { storeDraft } = useDraft(TARGET_DRAFT_KEY);

  async function getAssets(source) {
    if (source === 'camera' && !(await requestCameraAccess())) {
      showSnackbar(t('photos.cameraDenied'), {
        label: t('actions.openSettings'),
        onPress: () => getAdapters().system.openSettings(),
      });
      return [];
    }
    await storeDraft({ order: pick(order, ['id', 'number', 'customerName']), stage });
    return pickPhotos(source);
  }

  return useQueuePhotos({ order, stage, getAssets });
}

/** Queues the photo of a camera that was open when Android terminated the app. */
export function usePendingPhotoRecovery() {
  const { t } = useTranslation('sync');
  const { restoredValues: target } = useDraft(TARGET_DRAFT_KEY);
  const { mutate: recoverPhotos } = useQueuePhotos({
    ...target,
    getAssets: getPendingPhotos,
    onSuccess(assets) {
      if (assets.length > 0) showSnackbar(t('photoRecovered', { name: target.order.customerName }));
    },
  });
  useEffect(() => {
    if (target) recoverPhotos();
  }, [target, recoverPhotos]);
}
