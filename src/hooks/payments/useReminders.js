import keyBy from 'lodash/keyBy';

import {
  listReminderStatuses,
  previewReminders,
  sendReminders,
} from '../../services/api/reminders';
import { useScreenQuery } from '../common/useScreenQuery';
import { useServerMutation } from '../common/useServerMutation';
import { useSyncRecords } from '../sync/useWriteQueue';

function indexByCustomerId(statuses) {
  return keyBy(statuses, 'customerId');
}

/** When each overdue customer, or only `customerId`, can be reminded, by customer id. */
export function useReminderStatuses(customerId) {
  return useScreenQuery({
    queryKey: ['message', 'reminderStatuses', { customerId }],
    queryFn: () => listReminderStatuses({ customerId }),
    select: indexByCustomerId,
    meta: { entities: ['invoice'] },
  });
}

export function useReminderPreview(request) {
  return useScreenQuery({
    queryKey: ['message', 'reminderPreview', request],
    queryFn: () => previewReminders(request),
    gcTime: 0,
    meta: { entities: ['invoice', 'customer', 'company', 'messageTemplate'], isTransient: true },
  });
}

export function useSendReminders() {
  const syncRecords = useSyncRecords();
  return useServerMutation({
    entities: ['message'],
    async mutationFn(request) {
      await syncRecords(...request.customerIds);
      return sendReminders(request);
    },
  });
}
