import { Platform } from 'react-native';

import { i18n } from '../i18n';
import { showSnackbar } from '../stores/feedbackStore';
import { getAdapters } from './adapters';

export async function openExternalUrl(url) {
  try {
    await getAdapters().system.openUrl(url);
  } catch {
    showSnackbar(i18n.t('errors.no_external_app'));
  }
}

export function callPhone(phone) {
  return openExternalUrl(`tel:${phone}`);
}

export function navigateToAddress(address) {
  const prefix = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';
  return openExternalUrl(prefix + encodeURIComponent(address));
}
