import { useNavigation } from '@react-navigation/native';
import filter from 'lodash/filter';
import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '../../../components';
import { useBalanceList } from '../../../hooks/payments/useBalances';
import { useReminderStatuses } from '../../../hooks/payments/useReminders';
import BalanceList from './BalanceList';
import ReceivableRow from './ReceivableRow';

export default function ReceivablesTab({ q, onClearFilters }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const list = useBalanceList('receivables', { q });
  const { data: statuses = {} } = useReminderStatuses();
  const [checkedIds, setCheckedIds] = useState([]);
  // The statuses cover every overdue customer, including those on pages that are not loaded.
  const eligibleIds = filter(statuses, 'canRemind').map(({ customerId }) => customerId);
  const selectedIds = intersection(checkedIds, eligibleIds);
  const selectionAction =
    selectedIds.length < eligibleIds.length
      ? { label: t('reminders.selectAll'), onPress: () => setCheckedIds(eligibleIds) }
      : { label: t('reminders.clearSelection'), onPress: () => setCheckedIds([]) };

  return (
    <>
      <BalanceList
        ledger="receivables"
        list={list}
        action={!q && eligibleIds.length > 0 && selectionAction}
        renderItem={(balance) => (
          <ReceivableRow
            balance={balance}
            reminderStatus={statuses[balance.customerId]}
            isSelected={selectedIds.includes(balance.customerId)}
            onToggle={() => setCheckedIds(xor(selectedIds, [balance.customerId]))}
          />
        )}
        onClearFilters={onClearFilters}
      />
      {selectedIds.length > 0 && (
        <ActionBar>
          <Button
            needsConnection
            icon="bell-outline"
            label={t('reminders.remindCustomers', { count: selectedIds.length })}
            onPress={() => navigation.navigate('ReminderPreview', { customerIds: selectedIds })}
          />
        </ActionBar>
      )}
    </>
  );
}
