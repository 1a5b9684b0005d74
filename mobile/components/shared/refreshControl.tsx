import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/lib/theme';

export function pullToRefresh(
  refreshing: boolean,
  refresh: () => unknown,
): ReactElement<RefreshControlProps> {
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
}
