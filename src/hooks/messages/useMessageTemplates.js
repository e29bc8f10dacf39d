import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  listMessageTemplates,
  renderMessageTemplate,
  resetMessageTemplate,
  updateMessageTemplate,
} from '../../services/api/messages';
import { useScreenQuery } from '../common/useScreenQuery';
import { useServerMutation } from '../common/useServerMutation';
import { useSyncRecords } from '../sync/useWriteQueue';

const TEMPLATES_QUERY_KEY = ['messageTemplate', 'all'];

export function useMessageTemplates() {
  return useScreenQuery({ queryKey: TEMPLATES_QUERY_KEY, queryFn: listMessageTemplates });
}

/** A mutation that takes a template key. Its result is never cached, so an amount is current. */
export function useRenderTemplate({ customerId, orderId, deviceId, onSuccess }) {
  const syncRecords = useSyncRecords();
  return useMutation({
    onSuccess,
    async mutationFn(templateKey) {
      await syncRecords(customerId, orderId, deviceId);
      return renderMessageTemplate(templateKey, { customerId, orderId, deviceId });
    },
  });
}

export function useUpdateTemplate(templateKey) {
  return useServerMutation({
    entities: ['messageTemplate'],
    mutationFn: (text) => updateMessageTemplate(templateKey, text),
  });
}

export function useResetTemplate(templateKey) {
  const queryClient = useQueryClient();
  return useServerMutation({
    entities: ['messageTemplate'],
    mutationFn: () => resetMessageTemplate(templateKey),
    onSuccess: (defaultTemplate) =>
      queryClient.setQueryData(TEMPLATES_QUERY_KEY, (templates) =>
        templates.map((template) => (template.key === templateKey ? defaultTemplate : template)),
      ),
  });
}
