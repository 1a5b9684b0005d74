import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { t } from '@/lib/i18n';
import { useConnection } from '@/stores/connection';

export function OfflineBanner(): ReactElement | null {
  const { network, server } = useConnection();
  if (network && server) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-peach px-4 py-2"
    >
      <Icon name={network ? 'cloud-off' : 'wifi-off'} size={14} tone="ember-deep" />
      <Text variant="tag" tone="ember-deep" className="shrink">
        {t(network ? 'offline.banner.server' : 'offline.banner.network')}
      </Text>
    </View>
  );
}
