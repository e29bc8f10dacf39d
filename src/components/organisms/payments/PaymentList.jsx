import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefreshScreen } from '../../../hooks/common/useRefresh';
import { usePaymentList } from '../../../hooks/payments/usePayments';
import { formatShortDate } from '../../../utils/dates';
import { abbreviateName, joinDetails } from '../../../utils/text';
import Amount from '../../atoms/Amount';
import Badge from '../../atoms/Badge';
import Card from '../../atoms/Card';
import Column from '../../atoms/Column';
import IconButton from '../../atoms/IconButton';
import ErrorNotice from '../../molecules/ErrorNotice';
import LineRow from '../../molecules/LineRow';
import Section from '../../molecules/Section';
import PaymentNoteSheet from './PaymentNoteSheet';
import PaymentReversalSheet from './PaymentReversalSheet';

function PaymentRow({ payment, onEdit, onReverse }) {
  const { t } = useTranslation('payments');
  const { kind, method, date, userName, note, amount, isReversed } = payment;
  const isEffective = kind !== 'reversal' && !isReversed;
  return (
    <LineRow
      title={joinDetails(t(`${kind}.name`), formatShortDate(date))}
      subtitle={joinDetails(t(`methods.${method}`), abbreviateName(userName), note)}
      onPress={onEdit}
    >
      {isEffective && (
        <IconButton
          icon="undo-variant"
          size={20}
          label={t(`${kind}.reverse`)}
          onPress={onReverse}
        />
      )}
      <Column align="flex-end" gap="xs">
        <Amount value={amount} color={isEffective ? 'text' : 'textSecondary'} />
        {isReversed && <Badge label={t('reversal.badge')} />}
      </Column>
    </LineRow>
  );
}

/** The payments, refunds and reversals of `invoiceId` or `payableId`, if it has any. */
export default function PaymentList({ invoiceId, payableId }) {
  const { t } = useTranslation('payments');
  const list = usePaymentList({ invoiceId, payableId });
  const refreshScreen = useRefreshScreen();
  const [paymentToEdit, setPaymentToEdit] = useState(null);
  const [paymentToReverse, setPaymentToReverse] = useState(null);

  if (!list.items && list.error) {
    return (
      <Section title={t('list.title')}>
        <ErrorNotice error={list.error} onRetry={refreshScreen} />
      </Section>
    );
  }
  // Placeholder rows belong to the previously shown document.
  if (!list.items?.length || list.isPlaceholderData) return null;
  return (
    <Section
      title={t('list.title')}
      action={list.hasNextPage && { label: t('list.showOlder'), onPress: list.fetchNextPage }}
    >
      <Card isList>
        {list.items.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            onEdit={() => setPaymentToEdit(payment)}
            onReverse={() => setPaymentToReverse(payment)}
          />
        ))}
      </Card>
      {paymentToEdit && (
        <PaymentNoteSheet payment={paymentToEdit} onClose={() => setPaymentToEdit(null)} />
      )}
      {paymentToReverse && (
        <PaymentReversalSheet
          payment={paymentToReverse}
          onClose={() => setPaymentToReverse(null)}
        />
      )}
    </Section>
  );
}
