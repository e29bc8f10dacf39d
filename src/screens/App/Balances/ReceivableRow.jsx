import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckboxIcon, Icon, Touchable } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import PartyRow from './PartyRow';

function getStatusIcon({ customerId, earliestDueDate }, reminderStatus) {
  if (!customerId) return 'receipt-text-outline';
  if (reminderStatus) return 'bell-check-outline';
  return earliestDueDate ? 'clock-outline' : 'cash-refund';
}

/** A customer's balance, with a checkbox if `reminderStatus` allows a reminder today. */
export default function ReceivableRow({ balance, reminderStatus, isSelected, onToggle }) {
  const { t } = useTranslation('payments');
  const name = balance.customerName ?? t('receivables.noCustomer');
  const leading = reminderStatus?.canRemind ? (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('reminders.select', { name })}
      onPress={onToggle}
      style={styles.leading}
    >
      <CheckboxIcon isChecked={isSelected} />
    </Touchable>
  ) : (
    <View style={styles.leading}>
      <Icon name={getStatusIcon(balance, reminderStatus)} />
    </View>
  );
  const footnote =
    reminderStatus?.canRemind === false &&
    t('reminders.nextDate', { date: formatShortDate(reminderStatus.nextReminderDate) });

  return (
    <PartyRow
      party={{ customerId: balance.customerId, name }}
      balance={balance}
      leading={leading}
      footnote={footnote}
    />
  );
}

const styles = StyleSheet.create({
  leading: { width: 50, alignItems: 'center', justifyContent: 'center' },
});
