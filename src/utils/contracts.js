import { i18n } from '../i18n';
import { formatDate } from './dates';

export function formatContractPeriod({ start, end }) {
  return end
    ? `${formatDate(start)} – ${formatDate(end)}`
    : i18n.t('contracts:indefiniteFrom', { date: formatDate(start) });
}
