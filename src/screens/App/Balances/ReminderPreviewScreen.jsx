import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  CardList,
  ErrorNotice,
  Notice,
  Screen,
  SegmentedControl,
} from '../../../components';
import { CHANNEL_ICONS } from '../../../constants/messages';
import { useMessageChannels } from '../../../hooks/messages/useMessages';
import { useReminderPreview, useSendReminders } from '../../../hooks/payments/useReminders';
import { navigationRef } from '../../../navigation/navigationRef';
import { showSnackbar } from '../../../stores/feedbackStore';
import { joinDetails } from '../../../utils/text';
import RecipientRow from './RecipientRow';
import SkippedCustomerRow from './SkippedCustomerRow';

const CHANNELS = ['email', 'sms'];

function listPreviewItems(preview) {
  return ['recipients', 'skippedCustomers'].flatMap((group) =>
    preview[group].map((item) => ({ ...item, id: item.customerId, group })),
  );
}

function openReminderLog() {
  navigationRef.navigate('Messages', { filters: { kind: 'reminder' } });
}

/** Shows which of the `customerIds` get a reminder, and sends it to exactly those. */
export default function ReminderPreviewScreen({ navigation, route }) {
  const { t } = useTranslation('payments');
  const [channel, setChannel] = useState('email');
  const channels = useMessageChannels().data;
  const { data: preview, error } = useReminderPreview({
    channel,
    customerIds: route.params.customerIds,
  });
  const sendMutation = useSendReminders();
  const recipientIds = preview?.recipients.map(({ customerId }) => customerId) ?? [];
  const isChannelUnavailable = channels?.availableChannels.includes(channel) === false;
  const channelOptions = CHANNELS.map((value) => ({
    value,
    icon: CHANNEL_ICONS[value],
    label: t(`messages:channels.${value}`),
  }));

  function showResult({ messages, skippedCustomers }) {
    const text = joinDetails(
      t('reminders.queued', { count: messages.length }),
      skippedCustomers.length > 0 &&
        t('reminders.skippedCustomers', { total: skippedCustomers.length }),
    );
    showSnackbar(text, { label: t('reminders.showLog'), onPress: openReminderLog });
    navigation.goBack();
  }

  const header = (
    <>
      <SegmentedControl
        label={t('reminders.channel')}
        options={channelOptions}
        value={channel}
        onChange={setChannel}
      />
      {isChannelUnavailable && <Notice tone="amber" text={t(`reminders.unavailable.${channel}`)} />}
      {channels?.isSimulated && <Notice icon="flask-outline" text={t('reminders.simulated')} />}
    </>
  );

  return (
    <Screen title={t('reminders.title')} subtitle={t('reminders.interval')} navigationIcon="close">
      <CardList
        list={{ items: preview && listPreviewItems(preview), error }}
        header={header}
        getHeading={({ group }) => t(`reminders.${group}`, { total: preview[group].length })}
        renderItem={(item) =>
          item.code ? (
            <SkippedCustomerRow customer={item} channel={channel} />
          ) : (
            <RecipientRow reminder={item} channel={channel} />
          )
        }
      />
      <ActionBar>
        <ErrorNotice error={sendMutation.error} />
        <Button
          needsConnection
          icon="send-outline"
          label={
            recipientIds.length > 0
              ? t('reminders.sendCount', { count: recipientIds.length })
              : t('reminders.send')
          }
          disabled={recipientIds.length === 0 || isChannelUnavailable}
          isLoading={sendMutation.isPending}
          onPress={() =>
            sendMutation.mutate({ channel, customerIds: recipientIds }, { onSuccess: showResult })
          }
        />
      </ActionBar>
    </Screen>
  );
}
