import { api, BEEN, WANT_TO_TRY } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, Text, type IconName } from '@/components/shared';
import { useRead } from '@/lib/api';
import { formatCount } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

interface TileProps {
  icon: IconName;
  name: string;
  count: number | undefined;
  onPress: () => void;
}

/** It opens its list also while the count is unknown. */
function Tile({ icon, name, count, onPress }: TileProps): ReactElement {
  const figure = count === undefined ? undefined : formatCount(count);
  return (
    <Card
      padded={false}
      label={figure ? t('lists.tileLabel', { figure, name }) : name}
      onPress={onPress}
      className="min-h-14 grow flex-row items-center gap-2 px-3 py-2"
    >
      <Icon name={icon} size={18} tone="brand" />
      <View>
        <Text variant="strong">{figure ?? '–'}</Text>
        <Text variant="caption">{name}</Text>
      </View>
    </Card>
  );
}

/** The way to a diner's private lists, on their own profile. */
export function ListTiles(): ReactElement {
  const nav = useNav();
  const { data: counts } = useRead(api.listCounts, {});
  return (
    <View className="flex-row flex-wrap gap-2">
      <Tile
        icon="bookmark"
        name={t('lists.wantToTry')}
        count={counts?.wantToTry}
        onPress={() => nav.push('List', { id: WANT_TO_TRY })}
      />
      <Tile
        icon="check-circle"
        name={t('lists.been')}
        count={counts?.been}
        onPress={() => nav.push('List', { id: BEEN })}
      />
      <Tile
        icon="list"
        name={t('lists.title')}
        count={counts?.lists}
        onPress={() => nav.push('Lists')}
      />
    </View>
  );
}
