import { useTranslation } from 'react-i18next';

import { ListRow, ReadingSheet } from '../../../../components';
import { COUNTER_ICON } from '../../../../constants/counters';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { formatQuantity } from '../../../../utils/formatNumbers';
import { joinDetails } from '../../../../utils/text';

function formatCounter({ name, value }) {
  return value === null ? name : `${name} ${formatQuantity(value)}`;
}

export default function ReadingsRow({ device }) {
  const { t } = useTranslation('devices');
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={COUNTER_ICON}
        title={t('readings.enter')}
        subtitle={joinDetails(...device.counters.map(formatCounter))}
        syncState={device.syncState}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ReadingSheet device={device} onClose={sheet.close} />}
    </>
  );
}
