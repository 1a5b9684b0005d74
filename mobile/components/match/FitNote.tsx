import type { VenueRef } from '@food/core';
import type { ReactElement } from 'react';
import { Text } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { capitalised, gapWords, unconfirmedWords } from './words';

/** What a percentage alone would hide. It draws nothing where there is no such thing. */
export function FitNote({ item }: { item: Pick<VenueRef, 'fit'> }): ReactElement | null {
  const { gap, unconfirmed } = item.fit;
  const lacking = unconfirmed.length > 0;
  if (!gap && !lacking) return null;
  const warns = lacking || gap?.wide;
  return (
    <Text variant={warns ? 'tag' : 'caption'} tone={warns ? 'ember' : 'ink-muted'}>
      {joinFacts(gap && capitalised(gapWords(gap)), lacking && unconfirmedWords(unconfirmed))}
    </Text>
  );
}
