import { useTranslation } from 'react-i18next';

import { Badge, IconButton, ListRow, Row } from '../../../components';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useDeleteReading } from '../../../hooks/devices/useReadings';
import { confirmDeletion, showError, showSnackbar } from '../../../stores/feedbackStore';
import { useHasRole } from '../../../stores/sessionStore';
import { countUnits, formatReadingDate } from '../../../utils/counters';
import { formatQuantity } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/text';

export default function ReadingRow({ reading, previousReading }) {
  const { t } = useTranslation('devices');
  const canDelete = useHasRole(OFFICE_ROLES) && !reading.syncState;
  const { mutateAsync: deleteReading } = useDeleteReading();
  const value = formatQuantity(reading.value);
  const showsIncrease =
    previousReading && ![reading, previousReading].some(({ syncState }) => syncState === 'failed');

  async function requestDeletion() {
    const isConfirmed = await confirmDeletion({
      title: t('readings.deleteTitle', { value }),
      message: t('readings.deleteMessage'),
    });
    if (isConfirmed)
      await deleteReading(reading).then(() => showSnackbar(t('readings.deleted')), showError);
  }

  return (
    <ListRow
      title={value}
      subtitle={joinDetails(
        formatReadingDate(reading),
        reading.isCounterReplaced && t('readings.replaced'),
        reading.authorName,
      )}
      syncState={reading.syncState}
      trailing={
        <Row gap="xs">
          {showsIncrease && (
            <Badge tone="blue" label={`+${formatQuantity(countUnits(previousReading, reading))}`} />
          )}
          {canDelete && (
            <IconButton
              icon="delete-outline"
              color="textSecondary"
              label={t('readings.delete', { value })}
              onPress={requestDeletion}
            />
          )}
        </Row>
      }
    />
  );
}
