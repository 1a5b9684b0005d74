import { Linking } from 'react-native';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

/** Opens a web address, a mail address or a number in its own app, which a device may lack. */
export function openOutside(address: string): void {
  Linking.openURL(address).catch(() => {
    showToast(t('account.cannotOpen', { address: address.replace(/^(mailto|tel):/, '') }));
  });
}
