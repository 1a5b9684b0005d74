import type { ListEntry } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { VenueRow } from '@/components/match/VenueRow';
import { Card, Icon, IconButton, LinkButton, Text } from '@/components/shared';
import { formatDate, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

/** `waiting` is one that the server has yet to hear of. */
export type ShownEntry = ListEntry & { waiting?: true };

/** The row above says the diner's stars for the venue itself. */
function Visit({ visit }: { visit: NonNullable<ListEntry['visit']> }): ReactElement {
  const dishes = visit.dishes.map(({ name, stars }) =>
    stars === null ? name : t('lists.entry.dishStars', { name, count: stars }),
  );
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Icon name="check-circle" size={14} tone="brand" />
        <Text variant="tag" tone="brand">
          {t('lists.entry.been', { date: formatDate(visit.at) })}
        </Text>
      </View>
      {dishes.length > 0 && (
        <Text variant="caption" numberOfLines={3}>
          {joinFacts(...dishes)}
        </Text>
      )}
    </>
  );
}

/** What is the diner's own about a place. */
function Remarks({ entry: { note, from, visit } }: { entry: ListEntry }): ReactElement | null {
  if (!note && !from && !visit) return null;
  return (
    <View className="gap-1 pt-2">
      {note !== '' && <Text numberOfLines={4}>{t('profile.list.quote', { note })}</Text>}
      {from && <Text variant="caption">{t('lists.entry.from', { handle: from.handle })}</Text>}
      {visit && <Visit visit={visit} />}
    </View>
  );
}

interface Props {
  entry: ShownEntry;
  onMenu: () => void;
  onFind: () => void;
}

export function EntryRow({ entry, onMenu, onFind }: Props): ReactElement {
  const { name, venue, hidden, waiting, address } = entry;
  const menu = (
    <IconButton
      plain
      icon="more-horizontal"
      tone="ink-muted"
      label={t('lists.entry.menu', { name })}
      onPress={onMenu}
    />
  );
  if (venue) {
    return (
      <VenueRow venue={venue} menu={menu}>
        <Remarks entry={entry} />
      </VenueRow>
    );
  }
  const state = waiting ? 'waiting' : hidden ? 'hidden' : 'unlisted';
  return (
    <Card padded={false} className="p-3">
      <View className="flex-row items-center gap-1">
        <View className="flex-1 gap-0.5 pl-1">
          <Text variant="label" numberOfLines={3}>
            {name}
          </Text>
          {address !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {address}
            </Text>
          )}
          <Text variant="caption">{t(`lists.entry.${state}`)}</Text>
        </View>
        {state === 'unlisted' && (
          <LinkButton
            label={t('lists.entry.find')}
            aria-label={t('lists.entry.findLabel', { name })}
            className="max-w-[35%]"
            onPress={onFind}
          />
        )}
        <View className="-mr-2">{menu}</View>
      </View>
      <View className="pl-1">
        <Remarks entry={entry} />
      </View>
    </Card>
  );
}
