import type { VenueRef } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/shared';
import { capitalised, gapWords, unconfirmedWords } from './words';

type Fitted = Pick<VenueRef, 'fit'>;

export function hasFitNote({ fit }: Fitted): boolean {
  return fit.gap !== null || fit.unconfirmed.length > 0;
}

/** What a percentage alone would hide. It draws nothing where there is no such thing. */
export function FitNote({ item }: { item: Fitted }): ReactElement | null {
  if (!hasFitNote(item)) return null;
  const { gap, unconfirmed } = item.fit;
  return (
    <View>
      {gap && (
        <Text variant={gap.wide ? 'tag' : 'caption'} tone={gap.wide ? 'ember' : 'ink-muted'}>
          {capitalised(gapWords(gap))}
        </Text>
      )}
      {unconfirmed.length > 0 && (
        <Text variant="caption" tone="ember">
          {unconfirmedWords(unconfirmed)}
        </Text>
      )}
    </View>
  );
}
