import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, PaymentSheet, Row } from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useIsOffline } from '../../../../stores/connectionStore';
import { isDraft } from '../../../../utils/invoices';
import EmailSheet from './EmailSheet';

/** `actions` comes from `useDocumentActions`. */
export default function InvoiceActionBar({ invoice, actions }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const emailSheet = useDisclosure();
  const paymentSheet = useDisclosure();
  const canEmail = !isDraft(invoice) && Boolean(invoice.customerId);

  function getPrimaryAction() {
    if (isDraft(invoice)) {
      return {
        icon: 'pencil-outline',
        label: t('detail.edit'),
        onPress: () => navigation.navigate('InvoiceEditor', { invoiceId: invoice.id }),
      };
    }
    const balance = Big(invoice.balance);
    if (!balance.eq(0)) {
      const label = t(balance.gt(0) ? 'payments:payment.record' : 'payments:refund.record');
      return { icon: 'cash', label, onPress: paymentSheet.open };
    }
    return (invoice.type === 'proforma' && actions.convertToInvoice) || actions.sharePdf;
  }

  return (
    <ActionBar>
      <Row align="stretch">
        {canEmail && (
          <Button
            variant="outlined"
            icon="email-outline"
            label={t('contact.email')}
            disabled={isOffline}
            onPress={emailSheet.open}
          />
        )}
        <Button fill needsConnection {...getPrimaryAction()} />
      </Row>
      {emailSheet.isOpen && <EmailSheet invoice={invoice} onClose={emailSheet.close} />}
      {paymentSheet.isOpen && (
        <PaymentSheet
          invoiceId={invoice.id}
          balance={invoice.balance}
          defaultMethod={invoice.paymentMethod}
          onClose={paymentSheet.close}
        />
      )}
    </ActionBar>
  );
}
