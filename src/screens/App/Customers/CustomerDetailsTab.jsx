import { useTranslation } from 'react-i18next';

import { Card, ContactButtons, DetailRow, MessageButton, ScrollContent } from '../../../components';
import { formatAddress, formatNip, formatPhone } from '../../../utils/contactDetails';
import { formatDate, getBusinessDate } from '../../../utils/dates';

export default function CustomerDetailsTab({ customer }) {
  const { t } = useTranslation('customers');
  const address = formatAddress(customer);
  return (
    <ScrollContent>
      <ContactButtons phone={customer.phone} address={address}>
        <MessageButton customerId={customer.id} />
      </ContactButtons>
      <Card>
        <DetailRow label={t('name')} value={customer.name} />
        <DetailRow label={t('contact.nip')} value={customer.nip && formatNip(customer.nip)} />
        <DetailRow
          label={t('contact.phone')}
          value={customer.phone && formatPhone(customer.phone)}
        />
        <DetailRow label={t('contact.email')} value={customer.email} />
        <DetailRow label={t('contact.address')} value={address} />
        <DetailRow
          label={t('customerSince')}
          value={formatDate(getBusinessDate(customer.createdAt))}
        />
      </Card>
    </ScrollContent>
  );
}
