import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from './Icon';

const MARKS = {
  pending: { name: 'cloud-upload-outline', color: 'amber' },
  failed: { name: 'alert-circle-outline', color: 'red' },
};

/** Marks a record by its `syncState`. A synced record has none. */
export default function SyncMark({ syncState }) {
  const { t } = useTranslation('sync');
  if (!syncState) return null;
  return (
    <View accessible role="img" aria-label={t(`marks.${syncState}`)}>
      <Icon {...MARKS[syncState]} size={17} />
    </View>
  );
}
