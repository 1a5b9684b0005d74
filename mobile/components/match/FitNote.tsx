import type { VenueRef } from '@food/core';
import type { ReactElement, ReactNode } from 'react';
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

/** The line beneath a cramped row: its badge, and its note beside or under that. */
export function BadgeLine({ item, children }: { item: Fitted; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {children}
      <View className="max-w-full">
        <FitNote item={item} />
      </View>
    </View>
  );
}
