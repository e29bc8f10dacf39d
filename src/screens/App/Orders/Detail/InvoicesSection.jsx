import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  InvoiceRow,
  InvoiceTypeSheet,
  Notice,
  Section,
} from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useOrderInvoices } from '../../../../hooks/invoices/useInvoices';
import { isCovered } from '../../../../utils/coverage';
import { hasOpenAdvances, hasUninvoicedLines, isDraft } from '../../../../utils/invoices';

/** The order's sales documents, and the way to the next one. */
export default function InvoicesSection({ order }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const typeSheet = useDisclosure();
  const { items: invoices = [] } = useOrderInvoices(order.id);
  const hasOpenLines = order.status !== 'cancelled' && hasUninvoicedLines(order);
  if (!hasOpenLines && invoices.length === 0) return null;

  const draft = invoices.find((invoice) => isDraft(invoice) && invoice.type === 'invoice');
  const action = draft
    ? {
        icon: 'pencil-outline',
        label: t('order.continueDraft'),
        onPress: () => navigation.navigate('InvoiceEditor', { invoiceId: draft.id }),
      }
    : { icon: 'file-document-plus-outline', label: t('order.create'), onPress: typeSheet.open };

  return (
    <Section title={t('order.documents')}>
      <Column gap="sm">
        {invoices.length > 0 && (
          <Card isList>
            {invoices.map((invoice) => (
              <InvoiceRow key={invoice.id} invoice={invoice} />
            ))}
          </Card>
        )}
        {hasOpenLines &&
          (isCovered(order) ? (
            <Notice text={t(`contracts:coverage.notInvoiced.${order.coverage}`)} />
          ) : (
            <Button needsConnection variant="outlined" {...action} />
          ))}
      </Column>
      {typeSheet.isOpen && (
        <InvoiceTypeSheet
          orderId={order.id}
          isFinal={hasOpenAdvances(invoices)}
          onClose={typeSheet.close}
        />
      )}
    </Section>
  );
}
