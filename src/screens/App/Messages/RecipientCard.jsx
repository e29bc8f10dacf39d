import { useTranslation } from 'react-i18next';

import { Card, CustomerRow, FormSheet, Notice, TextField } from '../../../components';
import { CONTACT_FIELDS } from '../../../constants/messages';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useForm } from '../../../hooks/common/useForm';
import { useCustomerWrites } from '../../../hooks/customers/useCustomers';
import { useHasRole } from '../../../stores/sessionStore';
import { formatRecipient } from '../../../utils/messages';
import { contactSchemas } from '../../../validation/messages';

function ContactSheet({ customer, fieldName, onClose }) {
  const { t } = useTranslation('messages');
  const { updateCustomer } = useCustomerWrites();
  const form = useForm({
    initialValues: { [fieldName]: '' },
    validationSchema: contactSchemas[fieldName],
    onSubmit: (values) => updateCustomer(customer, values),
  });
  return (
    <FormSheet
      form={form}
      title={t(`missingContact.titles.${fieldName}`)}
      subtitle={customer.name}
      onClose={onClose}
    >
      <TextField autoFocus name={fieldName} type={fieldName} label={t(`contact.${fieldName}`)} />
    </FormSheet>
  );
}

/** Who gets the message on `channel`. Office roles can add a missing contact here. */
export default function RecipientCard({ customer, channel }) {
  const { t } = useTranslation('messages');
  const canEdit = useHasRole(OFFICE_ROLES);
  const sheet = useDisclosure();
  const fieldName = CONTACT_FIELDS[channel];
  const recipient = customer[fieldName];
  const missingText = t(`missingContact.${fieldName}`);

  return (
    <>
      <Card isList>
        <CustomerRow
          customer={customer}
          subtitle={recipient && formatRecipient({ channel, recipient })}
        />
        {!recipient && (
          <Notice
            isBanner
            tone="amber"
            icon="alert-outline"
            text={canEdit ? missingText : `${missingText} ${t('missingContact.askOffice')}`}
            action={canEdit && { label: t('missingContact.add'), onPress: sheet.open }}
          />
        )}
      </Card>
      {sheet.isOpen && (
        <ContactSheet customer={customer} fieldName={fieldName} onClose={sheet.close} />
      )}
    </>
  );
}
