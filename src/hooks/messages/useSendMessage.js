import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { CONTACT_FIELDS } from '../../constants/messages';
import { ApiError } from '../../services/api/errors';
import { createMessage } from '../../services/api/messages';
import { openMessagingApp } from '../../services/messagingApps';
import { useIsOffline } from '../../stores/connectionStore';
import { useCompany } from '../../stores/sessionStore';
import { messageSchema } from '../../validation/messages';
import { useServerMutation } from '../common/useServerMutation';
import { useSyncRecords } from '../sync/useWriteQueue';
import { useMessageChannels } from './useMessages';

/** Typed `values` and their cast form have the same key. */
function getContentKey(values) {
  return hashKey([messageSchema.cast(values, { assert: false })]);
}

/**
 * `sendMessage(values)` resolves to the stored message, or to null if the server cannot send on
 * the channel and the phone's own app was opened instead. `findMessageId(values)` returns the id
 * with which `values` were sent, if they were. `restoredMessage` is a stored `{ fields, messageId }`.
 */
export function useSendMessage({ customer, orderId, restoredMessage }) {
  const isOffline = useIsOffline();
  const { isDemo } = useCompany();
  const channels = useMessageChannels().data;
  const syncRecords = useSyncRecords();
  // A retry of the same content reuses its id, so it goes out once. Edited content needs a new
  // id, because the server answers a known one with the earlier message.
  const [messageIds] = useState(() => {
    const ids = new Map();
    if (restoredMessage) ids.set(getContentKey(restoredMessage.fields), restoredMessage.messageId);
    return ids;
  });
  const findMessageId = (values) => messageIds.get(getContentKey(values));
  const { mutateAsync: queueMessage } = useServerMutation({
    entities: ['message'],
    async mutationFn(values) {
      await syncRecords(customer.id, orderId);
      const id = findMessageId(values) ?? randomUUID();
      messageIds.set(getContentKey(values), id);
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

  return { sendMessage, findMessageId, getFallbackReason };
}
