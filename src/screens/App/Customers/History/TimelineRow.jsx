import { useTranslation } from 'react-i18next';

import {
  Amount,
  ContractStatusBadge,
  ListRow,
  MessageStatusBadge,
  OrderStatusBadge,
} from '../../../../components';
import { CONTRACT_ICON, CONTRACT_STATUS_TONES } from '../../../../constants/contracts';
import { INVOICE_ICONS } from '../../../../constants/invoices';
import { CHANNEL_ICONS } from '../../../../constants/messages';
import { STOCK_DOCUMENT_ICONS } from '../../../../constants/stock';
import { orderStatusTones } from '../../../../themes';
import { formatDate } from '../../../../utils/dates';
import { formatQuantity } from '../../../../utils/formatNumbers';
import { collapseWhitespace } from '../../../../utils/messages';
import { abbreviateName, joinDetails } from '../../../../utils/text';

function appendOtherLineCount(firstLine, { lineCount }) {
  return lineCount > 1 ? `${firstLine}\u00A0(+${lineCount - 1})` : firstLine;
}

/** By kind: the entry's `ListRow` props, and the `detail` that follows its date. */
const ROW_PROP_SELECTORS = {
  order: ({ title, status, description }, t) => ({
    icon: 'wrench-outline',
    tone: orderStatusTones[status],
    title: title ?? t('orders:numberPending'),
    detail: description,
    trailing: <OrderStatusBadge status={status} />,
  }),
  sale: (entry) => ({
    ...INVOICE_ICONS[entry.invoiceType],
    detail: appendOtherLineCount(entry.description, entry),
    trailing: <Amount value={entry.amount} variant="bodyStrong" />,
  }),
  delivery: (entry) => ({
    ...STOCK_DOCUMENT_ICONS.WZ,
    detail: appendOtherLineCount(
      `${entry.description} ×\u00A0${formatQuantity(entry.firstLineQty)}`,
      entry,
    ),
  }),
  device: ({ description }, t) => ({
    icon: 'devices',
    detail: description ? `S/N\u00A0${description}` : t('devices:device'),
  }),
  contract: ({ status }, t) => ({
    icon: CONTRACT_ICON,
    tone: CONTRACT_STATUS_TONES[status],
    detail: t('contracts:contract'),
    trailing: <ContractStatusBadge status={status} />,
  }),
  note: ({ title, authorName }) => ({
    icon: 'note-text-outline',
    tone: 'amber',
    title: collapseWhitespace(title),
    detail: abbreviateName(authorName),
  }),
  message: (entry, t) => ({
    icon: CHANNEL_ICONS[entry.channel],
    title: t(`messages:channels.${entry.channel}`),
    detail: collapseWhitespace(entry.title),
    trailing: <MessageStatusBadge message={entry} />,
  }),
};

export default function TimelineRow({ entry, onPress }) {
  const { t } = useTranslation('customers');
  const { detail, ...rowProps } = ROW_PROP_SELECTORS[entry.kind](entry, t);
  return (
    <ListRow
      title={entry.title}
      subtitle={joinDetails(formatDate(entry.date, 'd MMM'), detail)}
      syncState={entry.syncState}
      trailing={null}
      onPress={onPress}
      {...rowProps}
    />
  );
}
