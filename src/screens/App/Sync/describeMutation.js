import { CHECKLIST_ICON } from '../../../constants/checklists';
import { i18n } from '../../../i18n';
import { formatAnswerValue } from '../../../utils/checklists';
import { formatReadingDate } from '../../../utils/counters';
import { formatDate, formatInstant } from '../../../utils/dates';
import { getErrorMessage, getFieldErrorMessage } from '../../../utils/errorMessages';
import { formatMoney, formatQuantity, formatVatRate } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/text';

const ICONS = {
  create_customer: 'account-plus-outline',
  update_customer: 'account-edit-outline',
  create_device: 'devices',
  update_device: 'devices',
  create_counter_reading: 'counter',
  create_note: 'note-text-outline',
  create_order: 'wrench-outline',
  change_order_status: 'progress-check',
  create_order_line: 'tools',
  update_order_line: 'tools',
  delete_order_line: 'tools',
  create_order_photo: 'camera-outline',
  delete_order_photo: 'camera-outline',
  create_order_signature: 'draw-pen',
  answer_order_estimate: 'calculator-variant-outline',
  return_order_unrepaired: 'arrow-u-left-top',
  update_order_checklist: CHECKLIST_ICON,
};

// How each payload field that the user entered is written back to them.
const FIELD_FORMATTERS = {
  text: String,
  fault: String,
  accessories: String,
  deviceCondition: String,
  costLimitGross: formatMoney,
  workPerformed: String,
  reason: String,
  signerName: String,
  note: String,
  name: String,
  phone: String,
  email: String,
  nip: (nip) => `NIP ${nip}`,
  address: String,
  siteAddress: String,
  postalCode: String,
  city: String,
  serial: (serial) => `S/N ${serial}`,
  counter: formatQuantity,
  counterName: (name, { value }) => `${name}: ${formatQuantity(value)}`,
  isCounterReplaced: () => i18n.t('devices:readings.replaced'),
  readAt: (readAt) => formatReadingDate({ readAt }),
  qty: (qty) => `× ${formatQuantity(qty)}`,
  unitNet: formatMoney,
  unitGross: formatMoney,
  vatRate: (vatRate) => `VAT ${formatVatRate(vatRate)}`,
  coverage: (coverage) => i18n.t(`contracts:coverage.titles.${coverage}`),
  dueDate: (date) => formatDate(date),
  scheduledAt: formatInstant,
  isInspection: () => i18n.t('schedule:inspection.title'),
  serviceIntervalMonths: (count) => i18n.t('schedule:service.every', { count }),
  nextServiceDate: (date) => formatDate(date),
  answers: ([answer]) =>
    formatAnswerValue(answer) ??
    i18n.t(answer.isChecked ? 'checklists:ticked' : 'checklists:notAnswered'),
};

function formatContent(payload) {
  return joinDetails(
    ...Object.entries(FIELD_FORMATTERS).map(
      ([name, format]) => payload[name] && format(payload[name], payload),
    ),
  );
}

/** Returns a queued `mutation` in the user's words. */
export function describeMutation({ type, payload, context, occurredAt }) {
  const status = payload.status && i18n.t(`orders:statuses.${payload.status}`);
  const answer = i18n.t(`intake:estimate.states.${payload.isAccepted ? 'accepted' : 'declined'}`);
  return {
    icon: ICONS[type] ?? 'pencil-outline',
    title: i18n.t(`sync:mutations.${type}`, { replace: { ...context, status, answer } }),
    subtitle: joinDetails(context.orderNumber, context.customerName, formatInstant(occurredAt)),
    content: formatContent(payload),
  };
}

export function describeFailure({ code, details = {} }) {
  if (code === 'order_not_assigned' && details.technicianName) {
    return i18n.t('sync:failures.reassigned', { name: details.technicianName });
  }
  if (details.status) {
    return i18n.t('sync:failures.statusChanged', {
      status: i18n.t(`orders:statuses.${details.status}`),
    });
  }
  if (details.fields) {
    return details.fields.map((field) => getFieldErrorMessage(field.code)).join(' ');
  }
  return getErrorMessage({ code, details });
}
