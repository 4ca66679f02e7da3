import { Linking } from 'react-native';
import { i18n } from '../i18n';
import { showToast } from './toast';

/** Opens `url` in the browser or mail app, and shows a toast if no app accepts it. */
export function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('common.linkFailed')));
}
