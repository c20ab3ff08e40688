import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from './toasts';

/** Hands a `tel:` or `mailto:` link to the app that takes it, and says so if there is none. */
export const openLink = (url) =>
  Linking.openURL(url, '_self').catch(() => showToast(t('common.noAppForLink'), { kind: 'error' }));

export const phoneLink = (phone) => `tel:${phone.replace(/[^\d+]/g, '')}`;

/** Mail apps read `+` as itself, so the query is not form-encoded. */
export const mailLink = (address, fields = {}) => {
  const query = Object.entries(fields).map(
    ([name, text]) => `${name}=${encodeURIComponent(text.replaceAll('\n', '\r\n'))}`,
  );
  const recipient = encodeURIComponent(address).replace('%40', '@');
  return `mailto:${[recipient, query.join('&')].filter(Boolean).join('?')}`;
};
