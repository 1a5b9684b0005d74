import { api, BEEN, WANT_TO_TRY, type Answer, type ListEntry } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FilteredList } from '@/components/filters/FilteredList';
import { ListFilters, NothingFits, useListChoice } from '@/components/filters/ListFilters';
import { VenuePicker } from '@/components/posts/VenuePicker';
import { ActionSheet, EmptyState, Icon, Text, type SheetAction } from '@/components/shared';
import { write, type Read } from '@/lib/api';
import { t } from '@/lib/i18n';
import { takeOffList, type NamedList, type Place } from '@/lib/lists';
import { openTab, useNav } from '@/lib/navigation';
import { showToast } from '@/stores/toast';
import { EntryRow } from './EntryRow';
import { NoteSheet } from './NoteSheet';
import { placeOf, useEntries } from './useEntries';

function Privacy({ id, shared }: { id: string; shared: boolean }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={shared ? 'link' : 'lock'} size={14} tone="ink-muted" />
      <Text variant="caption" className="flex-1">
        {t(id === BEEN ? 'lists.beenPrivate' : shared ? 'lists.shared' : 'lists.private')}
      </Text>
    </View>
  );
}

function NoEntries({ id }: { id: string }): ReactElement {
  const kind = id === WANT_TO_TRY || id === BEEN ? id : 'named';
  const find = { label: t('profile.list.find'), onPress: (): void => openTab('Search') };
  return (
    <EmptyState
      icon={({ [WANT_TO_TRY]: 'bookmark', [BEEN]: 'check-circle', named: 'list' } as const)[kind]}
      title={t(`lists.empty.${kind}`)}
      hint={t(`lists.empty.${kind}Hint`)}
      action={kind === 'named' ? undefined : find}
    />
  );
}

async function matchName(list: NamedList, entry: ListEntry, venue: Place): Promise<void> {
  const input = { params: { id: list.id, venueId: venue.id }, body: { replaces: entry.id } };
  const { ok } = await write(api.saveEntry, input);
  if (ok) showToast(t('lists.entry.matched', { name: venue.name }));
}

interface Props {
  list: NamedList;
  read: Read<Answer<typeof api.getList>>;
}

export function Entries({ list, read }: Props): ReactElement {
  const nav = useNav();
  const { id } = list;
  const choice = useListChoice();
  const pages = useEntries(id, choice);
  // The entry outlasts its sheet, which keeps its content while it closes.
  const [entry, setEntry] = useState<ListEntry>();
  const [sheet, setSheet] = useState<'menu' | 'note' | 'find' | null>(null);
  const close = (): void => setSheet(null);
  const open = (chosen: ListEntry, which: typeof sheet): void => {
    setEntry(chosen);
    setSheet(which);
  };

  const actionsFor = (chosen: ListEntry): (SheetAction | false | null)[] => [
    id !== BEEN && {
      icon: 'edit-2',
      label: t(chosen.note ? 'profile.list.editNote' : 'profile.list.addNote'),
      onPress: () => setSheet('note'),
    },
    chosen.venue && {
      icon: 'list',
      label: t('lists.entry.addTo'),
      onPress: () => nav.push('SaveVenue', { id: placeOf(chosen).id }),
    },
    id !== BEEN && {
      icon: 'trash-2',
      label: t('lists.entry.remove'),
      danger: true,
      onPress: () => void takeOffList(list, placeOf(chosen)),
    },
  ];
  return (
    <>
      <View className="gap-1 px-4 pt-3">
        {read.data && <Privacy id={id} shared={read.data.shared} />}
        {(pages.items.length > 0 || choice.arranged) && (
          <ListFilters
            choice={choice}
            cities={{ read }}
            ownOrder={t(id === BEEN ? 'lists.latestFirst' : 'lists.ownOrder')}
          />
        )}
      </View>
      <FilteredList
        // Another choice starts at its top.
        key={JSON.stringify([choice.filters, choice.city?.id])}
        pages={pages}
        keyOf={(item) => item.id}
        renderItem={(item) => (
          <EntryRow
            entry={item}
            onMenu={() => open(item, 'menu')}
            onFind={() => open(item, 'find')}
          />
        )}
        empty={choice.filtered ? <NothingFits choice={choice} /> : <NoEntries id={id} />}
      />
      {entry && (
        <>
          <ActionSheet
            visible={sheet === 'menu'}
            title={entry.name}
            actions={actionsFor(entry)}
            onClose={close}
          />
          <NoteSheet
            list={list}
            place={placeOf(entry)}
            note={entry.note}
            visible={sheet === 'note'}
            onClose={close}
          />
          <VenuePicker
            title={t('lists.entry.findTitle', { name: entry.name })}
            sought={entry}
            visible={sheet === 'find'}
            onClose={close}
            onPick={(venue) => void matchName(list, entry, venue)}
          />
        </>
      )}
    </>
  );
}
