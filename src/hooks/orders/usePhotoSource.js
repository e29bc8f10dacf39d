import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getOrderPhotoSource } from '../../services/api/orders';
import { useSessionStore } from '../../stores/sessionStore';
import { getPhotoFileUri } from '../../sync/photoFiles';

/** Returns the expo-image source of `photo`: its file on the phone until it is uploaded. */
export function usePhotoSource({ orderId, photo, size }) {
  const session = useSessionStore((state) => state.session);
  const isLocal = Boolean(photo.syncState);
  const { data: localUri } = useQuery({
    queryKey: ['photoFile', photo.id],
    queryFn: () => getPhotoFileUri(photo.id),
    enabled: isLocal,
    staleTime: 'static',
    meta: { isTransient: true },
  });

  return useMemo(() => {
    if (isLocal) return localUri && { uri: localUri };
    return session && getOrderPhotoSource(session, { orderId, photoId: photo.id, size });
  }, [isLocal, localUri, session, orderId, photo.id, size]);
}
