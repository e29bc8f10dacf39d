import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, Notice, QueryBoundary, SegmentedField, TextField } from '../../../components';
import { CHANNEL_ICONS, MESSAGE_CHANNELS } from '../../../constants/messages';
import { useDraft } from '../../../hooks/common/useDraft';
import { useForm } from '../../../hooks/common/useForm';
import { useCustomer } from '../../../hooks/customers/useCustomers';
import { useSendMessage } from '../../../hooks/messages/useSendMessage';
import { useTemplateSelection } from '../../../hooks/messages/useTemplateSelection';
import { navigationRef } from '../../../navigation/navigationRef';
import { showSnackbar } from '../../../stores/feedbackStore';
import { useCompany } from '../../../stores/sessionStore';
import { messageSchema } from '../../../validation/messages';
import RecipientCard from './RecipientCard';
import SmsCounter from './SmsCounter';
import TemplateChips from './TemplateChips';

function MessageForm({ customer, orderId, deviceId, initialTemplateKey }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { isDemo } = useCompany();
  const draftKey = ['newMessage', customer.id, orderId, deviceId, initialTemplateKey].join(':');
  const { restoredValues, isRestored, restoration, storeDraft } = useDraft(draftKey);
  const { sendMessage, findMessageId, getFallbackReason } = useSendMessage({
    customer,
    orderId,
    restoredMessage: restoredValues,
  });
  const form = useForm({
    initialValues: {
      channel: customer.email && !customer.phone ? 'email' : 'sms',
      subject: '',
      body: '',
    },
    restoredValues: restoredValues?.fields,
    validationSchema: messageSchema,
    onSubmit: sendMessage,
  });
  const selection = useTemplateSelection({
    form,
    customerId: customer.id,
    orderId,
    deviceId,
    initialTemplateKey: isRestored ? null : initialTemplateKey,
  });
  const { channel, body } = form.values;
  const fallbackReason = getFallbackReason(channel);

  // A template's amounts can become old, and a message that is being sent must not be sent again.
  const hasUnsentText = selection.hasTypedText && !form.isSubmitting && !form.submission;
  const messageId = findMessageId(form.values);
  useEffect(() => {
    storeDraft(hasUnsentText ? { fields: form.values, messageId } : null);
  }, [storeDraft, hasUnsentText, form.values, messageId]);

  function leaveComposer(message) {
    navigation.goBack();
    if (!message) return;
    showSnackbar(t(message.isSimulated ? 'composer.simulated' : 'composer.queued'), {
      label: t('composer.view'),
      onPress: () => navigationRef.navigate('MessageDetail', { messageId: message.id }),
    });
  }

  return (
    <FormScreen
      form={{
        ...form,
        dirty: selection.hasTypedText,
        restoration,
        discardDraft: () => storeDraft(null),
      }}
      title={t('new')}
      submitLabel={t(fallbackReason ? `composer.openApp.${channel}` : `composer.send.${channel}`)}
      needsConnection={isDemo}
      onSubmitted={leaveComposer}
    >
      <SegmentedField
        isLabelHidden
        name="channel"
        label={t('fields.channel')}
        options={MESSAGE_CHANNELS.map((value) => ({
          value,
          label: t(`channels.${value}`),
          icon: CHANNEL_ICONS[value],
        }))}
      />
      <RecipientCard customer={customer} channel={channel} />
      {fallbackReason && (
        <Notice icon="cellphone" text={t(`composer.fallback.${fallbackReason}.${channel}`)} />
      )}
      {isDemo && !fallbackReason && <Notice icon="flask-outline" text={t('demoNotice')} />}
      <TemplateChips selection={selection} hasOrder={Boolean(orderId)} />
      {channel === 'email' && <TextField name="subject" label={t('fields.subject')} />}
      <TextField name="body" multiline rows={8} label={t('fields.body')} />
      {channel === 'sms' && <SmsCounter text={body.trim()} />}
    </FormScreen>
  );
}

/** Params: `customerId`, and optionally `orderId`, `deviceId` and `templateKey`. */
export default function MessageComposerScreen({ route }) {
  const { t } = useTranslation('messages');
  const { customerId, orderId, deviceId, templateKey } = route.params;
  return (
    <QueryBoundary query={useCustomer(customerId)} screenTitle={t('new')}>
      {(customer) => (
        <MessageForm
          customer={customer}
          orderId={orderId}
          deviceId={deviceId}
          initialTemplateKey={templateKey}
        />
      )}
    </QueryBoundary>
  );
}
