import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/shared';
import { shadows } from '@/lib/theme';

/** A pin in the middle of the map, whatever moves beneath it. */
export function CentrePin(): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <View
        className="h-6 w-6 rounded-full border-4 border-white bg-brand"
        style={shadows.floating}
      />
    </View>
  );
}

export function MapCredit({ credit }: { credit: string }): ReactElement {
  return (
    <View
      pointerEvents="none"
      className="absolute bottom-0 right-0 rounded-tl-tag bg-card px-2 py-0.5"
    >
      <Text variant="caption">{credit}</Text>
    </View>
  );
}
