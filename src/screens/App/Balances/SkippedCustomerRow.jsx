import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { formatShortDate } from '../../../utils/dates';

/** A customer who gets no reminder, and why. One without a contact opens in the editor. */
export default function SkippedCustomerRow({ customer, channel }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { customerId, customerName, code, nextReminderDate } = customer;
  if (code === 'missing_contact') {
    return (
      <ListRow
        icon="account-alert-outline"
        tone="amber"
        title={customerName}
        subtitle={t(`reminders.missingContact.${channel}`)}
        onPress={() => navigation.navigate('CustomerEditor', { customerId })}
      />
    );
  }
  const date = nextReminderDate && formatShortDate(nextReminderDate);
  return (
    <ListRow
      icon="bell-off-outline"
      tone="gray"
      title={customerName}
      subtitle={t(`reminders.skipReasons.${code}`, { date })}
    />
  );
}
