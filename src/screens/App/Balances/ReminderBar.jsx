import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '../../../components';
import { useReminderStatuses } from '../../../hooks/payments/useReminders';
import { formatShortDate } from '../../../utils/dates';

/** Offers a reminder while `customerId` is overdue, or says when the next one is allowed. */
export default function ReminderBar({ customerId }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const status = useReminderStatuses(customerId).data?.[customerId];
  if (!status) return null;

  const date = formatShortDate(status.nextReminderDate);
  return (
    <ActionBar>
      <Button
        needsConnection={status.canRemind}
        disabled={!status.canRemind}
        icon="bell-outline"
        label={status.canRemind ? t('reminders.remind') : t('reminders.nextDate', { date })}
        onPress={() => navigation.navigate('ReminderPreview', { customerIds: [customerId] })}
      />
    </ActionBar>
  );
}
