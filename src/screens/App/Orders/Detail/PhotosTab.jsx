import { useState } from 'react';

import { ScrollContent } from '../../../../components';
import PhotoSection from './PhotoSection';
import PhotoViewer from './PhotoViewer';

export default function PhotosTab({ order }) {
  const [viewedPhotoId, setViewedPhotoId] = useState(null);
  const viewedPhoto = order.photos.find((photo) => photo.id === viewedPhotoId);
  return (
    <ScrollContent>
      <PhotoSection order={order} stage="before" onView={setViewedPhotoId} />
      <PhotoSection order={order} stage="after" onView={setViewedPhotoId} />
      {viewedPhoto && (
        <PhotoViewer order={order} photo={viewedPhoto} onClose={() => setViewedPhotoId(null)} />
      )}
    </ScrollContent>
  );
}
