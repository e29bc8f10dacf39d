import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import memoize from 'lodash/memoize';
import { useState } from 'react';

import { CONTACT_FIELDS } from '../../constants/messages';
import { ApiError } from '../../services/api/errors';
import { createMessage } from '../../services/api/messages';
import { openMessagingApp } from '../../services/messagingApps';
import { useIsOffline } from '../../stores/connectionStore';
import { useCompany } from '../../stores/sessionStore';
import { useServerMutation } from '../common/useServerMutation';
import { useSyncRecords } from '../sync/useWriteQueue';
import { useMessageChannels } from './useMessages';

/**
 * `sendMessage(values)` resolves to the stored message, or to null if the server cannot send on
 * the channel and the phone's own app was opened instead.
 */
export function useSendMessage({ customer, orderId }) {
  const isOffline = useIsOffline();
  const { isDemo } = useCompany();
  const channels = useMessageChannels().data;
  const syncRecords = useSyncRecords();
  // A retry of the same content reuses its id, so it goes out once. Edited content needs a new
  // id, because the server answers a known one with the earlier message.
  const [getMessageId] = useState(() => memoize(() => randomUUID()));
  const { mutateAsync: queueMessage } = useServerMutation({
    entities: ['message'],
    async mutationFn(values) {
      await syncRecords(customer.id, orderId);
      const id = getMessageId(hashKey([values]));
      return createMessage({ ...values, id, customerId: customer.id, orderId });
    },
  });

  /** Returns why `channel` uses the phone's own app: "offline", "notConfigured" or null. */
  function getFallbackReason(channel) {
    // A demo's fictitious numbers may belong to real people.
    if (isDemo) return null;
    if (channels && !channels.availableChannels.includes(channel)) return 'notConfigured';
    return isOffline ? 'offline' : null;
  }

  async function sendMessage(values) {
    const recipient = customer[CONTACT_FIELDS[values.channel]];
    if (!recipient) throw new ApiError(409, { code: 'missing_contact' });
    if (!getFallbackReason(values.channel)) return queueMessage(values);
    await openMessagingApp({ ...values, recipient });
    return null;
  }

  return { sendMessage, getFallbackReason };
}
