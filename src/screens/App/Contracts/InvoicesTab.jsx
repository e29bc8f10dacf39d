import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InvoiceRow, PagedList } from '../../../components';
import { BILLING_ICON } from '../../../constants/contracts';
import { useContractInvoices } from '../../../hooks/contracts/useContracts';
import { formatMonth } from '../../../utils/dates';

export default function InvoicesTab({ contract }) {
  const { t } = useTranslation('contracts');
  const navigation = useNavigation();
  return (
    <PagedList
      list={useContractInvoices(contract.id)}
      renderItem={(invoice) => (
        <InvoiceRow invoice={invoice} subtitle={formatMonth(invoice.saleDate)} />
      )}
      emptyState={{
        icon: 'file-document-outline',
        title: t('noInvoicesTitle'),
        message: t('noInvoicesMessage'),
        action: {
          icon: BILLING_ICON,
          label: t('billing.title'),
          onPress: () => navigation.navigate('Billing'),
        },
      }}
    />
  );
}
