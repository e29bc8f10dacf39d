import { Platform } from 'react-native';

import { getAdapters } from './adapters';

function buildSmsUrl({ recipient, body }) {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${recipient}${separator}body=${encodeURIComponent(body)}`;
}

function buildMailUrl({ recipient, subject, body }) {
  const address = recipient.split('@').map(encodeURIComponent).join('@');
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}

/** Opens `message` as a draft in the phone's SMS or mail app. Rejects if there is no such app. */
export async function openMessagingApp(message) {
  const url = message.channel === 'sms' ? buildSmsUrl(message) : buildMailUrl(message);
  try {
    await getAdapters().system.openUrl(url);
  } catch (cause) {
    const error = new Error(`No installed app handles channel ${message.channel}.`, { cause });
    throw Object.assign(error, { code: 'no_external_app' });
  }
}
