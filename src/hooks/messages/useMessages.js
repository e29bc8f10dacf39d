import { useQueryClient } from '@tanstack/react-query';

import {
  getMessage,
  getMessageChannels,
  listMessages,
  resendMessage,
} from '../../services/api/messages';
import { usePagedList } from '../common/usePagedList';
import { useScreenQuery } from '../common/useScreenQuery';
import { useServerMutation } from '../common/useServerMutation';
import { useSyncRecords } from '../sync/useWriteQueue';

export function useMessageList(filters) {
  return usePagedList({
    entity: 'message',
    filters,
    fetchPage: listMessages,
    relatedEntities: ['customer'],
  });
}

export function useMessage(messageId) {
  return useScreenQuery({
    queryKey: ['message', 'detail', messageId],
    queryFn: () => getMessage(messageId),
    meta: { entities: ['customer'] },
  });
}

export function useMessageChannels() {
  return useScreenQuery({ queryKey: ['message', 'channels'], queryFn: getMessageChannels });
}

export function useResendMessage({ id: messageId, customerId }) {
  const syncRecords = useSyncRecords();
  const queryClient = useQueryClient();
  return useServerMutation({
    entities: ['message'],
    async mutationFn() {
      // A corrected contact may still be in the write queue.
      await syncRecords(customerId);
      return resendMessage(messageId);
    },
    onSuccess: (message) => queryClient.setQueryData(['message', 'detail', messageId], message),
  });
}
