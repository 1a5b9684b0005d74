import { api, TEXT_LIMITS } from '@food/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, Text } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useSettled } from '@/lib/useSettled';

interface Props {
  typed: string;
  venueId: string;
  onChoose: (name: string) => void;
}

/** The dish guide's names for what is being typed. They only spare typing, so a failure is silent. */
export function NameSuggestions({ typed, venueId, onChoose }: Props): ReactNode {
  const q = useSettled(typed);
  const enabled = q !== '' && q.length <= TEXT_LIMITS.name.max;
  const { data } = useRead(
    api.dishNames,
    { query: { q, venueId } },
    { enabled, keepPrevious: true },
  );
  if (!enabled || typed === '' || !data?.names.length) return null;
  return (
    <View className="pt-2">
      <Text variant="caption">{t('venue.guide.names')}</Text>
      {data.names.map(({ name, about }) => (
        <ListRow
          key={name}
          icon="plus"
          title={name}
          hint={about}
          trailing={null}
          onPress={() => onChoose(name)}
        />
      ))}
    </View>
  );
}
