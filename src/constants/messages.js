export const CHANNEL_ICONS = { sms: 'message-text-outline', email: 'email-outline' };
export const MESSAGE_CHANNELS = Object.keys(CHANNEL_ICONS);

/** The customer field that holds the recipient, by channel. */
export const CONTACT_FIELDS = { sms: 'phone', email: 'email' };

export const MESSAGE_KINDS = ['general', 'invoice', 'reminder'];
export const MESSAGE_STATUSES = ['queued', 'sent', 'failed'];

/** By the result of `getDeliveryState`. */
export const DELIVERY_STATE_ICONS = {
  queued: { icon: 'clock-outline', tone: 'amber' },
  sent: { icon: 'check', tone: 'green' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
  simulated: { icon: 'flask-outline', tone: 'blue' },
};

/** Templates whose text depends on an order's status link. */
export const ORDER_ONLY_TEMPLATE_KEYS = ['estimate', 'status_link'];

export const TEMPLATE_ICONS = {
  received: { icon: 'clipboard-check-outline', tone: 'blue' },
  on_my_way: { icon: 'van-utility', tone: 'violet' },
  waiting_parts: { icon: 'package-variant-closed', tone: 'amber' },
  ready_for_pickup: { icon: 'check-circle-outline', tone: 'green' },
  estimate: { icon: 'calculator-variant-outline', tone: 'teal' },
  status_link: { icon: 'link-variant', tone: 'blue' },
  service_due: { icon: 'calendar-clock-outline', tone: 'violet' },
  payment_reminder: { icon: 'bell-outline', tone: 'red' },
};
