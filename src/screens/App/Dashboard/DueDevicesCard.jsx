import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '../../../components';
import { INSPECTION_ICON } from '../../../constants/orders';

export default function DueDevicesCard({ deviceCount }) {
  const { t } = useTranslation('schedule', { keyPrefix: 'due' });
  const navigation = useNavigation();
  return (
    <Card isList>
      <ListRow
        icon={INSPECTION_ICON}
        tone="amber"
        title={t('title')}
        subtitle={t('awaitingOrder', { count: deviceCount })}
        onPress={() => navigation.navigate('DueDevices')}
      />
    </Card>
  );
}
