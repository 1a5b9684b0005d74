import { Linking } from 'react-native';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

/** Opens a web or mail address in its own app. A phone may have none for mail. */
export function openOutside(address: string): void {
  Linking.openURL(address).catch(() => {
    showToast(t('account.cannotOpen', { address: address.replace(/^mailto:/, '') }));
  });
}
