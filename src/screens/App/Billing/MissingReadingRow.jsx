import min from 'lodash/min';
import { useTranslation } from 'react-i18next';

import { Button, LineRow, ReadingSheet } from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useDevice } from '../../../hooks/devices/useDevices';
import { showError } from '../../../stores/feedbackStore';
import { formatShortDate, getToday } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

/** `readings` are the missing ones of one device and date. */
export default function MissingReadingRow({ readings }) {
  const { t } = useTranslation('contracts');
  const sheet = useDisclosure();
  const [{ deviceId, deviceName, deviceSerial, kind, readingDate }] = readings;
  const { data: device, refetch: fetchDevice } = useDevice(deviceId);
  const counterNames = readings.map(({ counterName }) => counterName).join(', ');
  const description = t(`billing.readingKinds.${kind}`, { date: formatShortDate(readingDate) });

  function openSheet() {
    if (device) sheet.open();
    else fetchDevice({ throwOnError: true }).then(sheet.open, showError);
  }

  return (
    <>
      <LineRow
        title={deviceName}
        subtitle={`${joinDetails(counterNames, deviceSerial)}\n${description}`}
        syncState={device?.syncState}
      >
        <Button
          isCompact
          variant="tonal"
          icon="pencil-outline"
          label={t('billing.enterReading')}
          onPress={openSheet}
        />
      </LineRow>
      {sheet.isOpen && device && (
        <ReadingSheet
          device={device}
          initialDate={min([readingDate, getToday()])}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
