import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from './toasts';

/** Hands a `tel:` or `mailto:` link to another app, and says so when none takes it. */
export const openLink = (url) =>
  Linking.openURL(url).catch(() => showToast(t('work.noAppForLink'), { kind: 'error' }));

export const phoneLink = (phone) => `tel:${phone.replace(/[^\d+]/g, '')}`;
