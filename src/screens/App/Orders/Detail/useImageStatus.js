import { useState } from 'react';

import { useIsOffline } from '../../../../stores/connectionStore';

/**
 * Tracks the loading of the image that receives `imageProps`. `error` is cleared by `retry`, and
 * when `source` or the connection changes. The caller unmounts a failed image, so that the next
 * mount requests it again.
 */
export function useImageStatus(source) {
  const isOffline = useIsOffline();
  const [isLoaded, setIsLoaded] = useState(false);
  const [failure, setFailure] = useState(null);
  if (failure && (failure.source !== source || failure.isOffline !== isOffline)) setFailure(null);

  return {
    isLoaded,
    error: failure && { code: isOffline ? 'server_unreachable' : 'unknown' },
    retry: () => setFailure(null),
    imageProps: {
      onLoad: () => setIsLoaded(true),
      onError: () => setFailure({ source, isOffline }),
    },
  };
}
