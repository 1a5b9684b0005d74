import type { ExampleDish, ExamplePick } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, CuisineArt, Text, Touch, useAnnouncement } from '@/components/shared';
import { t } from '@/lib/i18n';

interface Props {
  pair: Record<'first' | 'second', ExampleDish>;
  /** The next pair is on its way. */
  waiting: boolean;
  onPick: (pick: ExamplePick) => void;
}

export function ExamplePair({ pair, waiting, onPick }: Props): ReactElement {
  useAnnouncement(
    t('taste.example.spokenPair', { first: pair.first.name, second: pair.second.name }),
  );
  return (
    <View className="gap-3" aria-busy={waiting}>
      <View className="flex-row gap-3" style={{ opacity: waiting ? 0.5 : 1 }}>
        {(['first', 'second'] as const).map((side) => (
          <Card key={side} padded={false} className="flex-1">
            <Touch disabled={waiting} onPress={() => onPick(side)} className="grow">
              <CuisineArt name={pair[side].cuisine} size={96} className="h-40" />
              <View className="min-h-[92px] gap-0.5 px-3 pb-3 pt-3">
                <Text variant="name" className="text-center">
                  {pair[side].name}
                </Text>
                <Text variant="caption" className="text-center">
                  {pair[side].about}
                </Text>
              </View>
            </Touch>
          </Card>
        ))}
      </View>
      <View className="flex-row gap-3">
        {(['both', 'neither'] as const).map((pick) => (
          <Button
            key={pick}
            variant="secondary"
            label={t(`taste.example.${pick}`)}
            disabled={waiting}
            onPress={() => onPick(pick)}
            className="flex-1"
          />
        ))}
      </View>
    </View>
  );
}
