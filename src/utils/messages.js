import { UNSTARTED_STATUSES } from '../constants/orders';
import { formatPhone } from './contactDetails';
import { canAnswerEstimate } from './estimates';

/** Returns the message's status, or "simulated" for a demo's, which never left the server. */
export function getDeliveryState({ status, isSimulated }) {
  return isSimulated ? 'simulated' : status;
}

export function formatRecipient({ channel, recipient }) {
  return channel === 'sms' ? formatPhone(recipient) : recipient;
}

/** Puts `text` on one line, so that a row shows more of it than the greeting. */
export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

/** Returns the key of the template that fits the order's stage, if one does. */
export function getSuggestedTemplateKey(order) {
  const { status, location } = order;
  if (canAnswerEstimate(order)) return 'estimate';
  if (status === 'waiting_parts') return 'waiting_parts';
  if (status === 'done' && location === 'workshop') return 'ready_for_pickup';
  if (status === 'assigned' && location === 'mobile') return 'on_my_way';
  return UNSTARTED_STATUSES.includes(status) ? 'received' : undefined;
}
