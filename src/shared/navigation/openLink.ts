import { Linking } from 'react-native';

import { i18n } from '../i18n';
import { showToast } from '../ui/toast';

/** Opens `url` in another app. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('common.linkFailed'), 'danger'));
}
