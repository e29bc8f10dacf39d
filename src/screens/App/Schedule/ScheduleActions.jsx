import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Row } from '../../../components';
import { useOwnTechnicianId, useUnscheduledOrders } from '../../../hooks/schedule/useSchedule';
import { getDefaultVisitStart } from '../../../utils/schedule';
import { joinDetails } from '../../../utils/text';

/** Both actions propose a visit on `date`, by the technician whose schedule is shown. */
export default function ScheduleActions({ date, technicianId = null }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const ownTechnicianId = useOwnTechnicianId();
  const { items = [], hasNextPage } = useUnscheduledOrders('mobile');
  const countText = hasNextPage ? `${items.length}+` : items.length;
  const buildProposal = () => ({
    scheduledAt: getDefaultVisitStart(date),
    technicianId: ownTechnicianId ?? technicianId,
  });

  return (
    <ActionBar>
      <Row align="stretch">
        <Button
          fill
          variant="tonal"
          label={joinDetails(t('unscheduled.title'), countText)}
          onPress={() => navigation.navigate('UnscheduledOrders', { proposal: buildProposal() })}
        />
        <Button
          fill
          icon="plus"
          label={t('newVisit')}
          onPress={() =>
            navigation.navigate('OrderEditor', { ...buildProposal(), location: 'mobile' })
          }
        />
      </Row>
    </ActionBar>
  );
}
