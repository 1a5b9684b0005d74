import { api, fold, positionOf, type ListEntry, type Position, type VenueCard } from '@food/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { VenueRow } from '@/components/match/VenueRow';
import { useAddedVenue } from '@/components/places/addedVenue';
import { queryProblem } from '@/lib/queryProblem';
import {
  afterOverlays,
  Button,
  EmptyState,
  ErrorState,
  Loaded,
  MoreFooter,
  Notice,
  SearchField,
  Sheet,
  SkeletonRows,
  Text,
} from '@/components/shared';
import { useOnline, usePages, useRead, useRecentVenues } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { usePosition } from '@/lib/position';
import { useScope } from '@/lib/scope';
import { useSettled } from '@/lib/useSettled';

type Choose = (venue: VenueCard) => void;

const RECENT_SHOWN = 3;

function Rows({
  title,
  venues,
  onPick,
}: {
  title?: string;
  venues: VenueCard[];
  onPick: Choose;
}): ReactElement | null {
  if (venues.length === 0) return null;
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text variant="tag" tone="ink-muted">
          {title}
        </Text>
      )}
      {venues.map((venue) => (
        <VenueRow key={venue.id} venue={venue} onPress={() => onPick(venue)} />
      ))}
    </View>
  );
}

interface Offering {
  onPick: Choose;
  /** For a diner who is likely to be at the place. It needs their position. */
  nearestFirst?: boolean;
  /** A place that is known by name already, and perhaps by position. */
  sought?: Pick<ListEntry, 'name' | 'lat' | 'lon'>;
}

function Suggestions({
  recent,
  onPick,
  nearestFirst,
}: Offering & { recent: VenueCard[] }): ReactElement {
  const scope = useScope();
  // The position leads even while the lists are set to another city.
  const position = usePosition();
  const inReach = scope.kind !== 'none';
  const nearest = useRead(
    api.nearbyVenues,
    { query: position ?? scope.query },
    { enabled: scope.ready && inReach },
  );
  const near = nearest.data?.venues ?? [];
  const nearLeads = Boolean(nearestFirst && position);
  const besides = (venues: VenueCard[], shown: VenueCard[]): VenueCard[] =>
    venues.filter((venue) => !shown.some(({ id }) => id === venue.id));
  const latest = besides(recent, nearLeads ? near : []).slice(0, RECENT_SHOWN);
  const others = besides(near, latest);
  const recentRows = <Rows title={t('posts.venue.recent')} venues={latest} onPick={onPick} />;
  return (
    <>
      {!nearLeads && recentRows}
      {inReach && nearest.loading ? (
        <SkeletonRows count={3} />
      ) : nearest.error ? (
        <ErrorState message={nearest.error.message} onRetry={nearest.refresh} />
      ) : latest.length + others.length === 0 ? (
        <EmptyState
          icon="map-pin"
          title={t('posts.venue.start')}
          hint={t('posts.venue.startHint')}
        />
      ) : (
        <Rows
          title={t(position ? 'posts.venue.nearby' : 'posts.venue.inCity')}
          venues={others}
          onPick={onPick}
        />
      )}
      {nearLeads && recentRows}
    </>
  );
}

function Found({
  name,
  around,
  onPick,
}: {
  name: string;
  around?: Position | null;
  onPick: Choose;
}): ReactElement {
  const position = usePosition();
  const query = { q: name, type: 'venue', ...(around ?? position) } as const;
  const found = usePages(api.search, { query }, { keepPrevious: true });
  return (
    <Loaded read={found}>
      {(items) =>
        items.length === 0 ? (
          <EmptyState
            icon="search"
            title={t('posts.venue.none')}
            hint={t('posts.venue.noneHint')}
          />
        ) : (
          <>
            <Rows venues={items.filter((item) => item.type === 'venue')} onPick={onPick} />
            {found.hasMore && !found.loadingMore && (
              <Button
                variant="secondary"
                size="small"
                label={t('posts.venue.more')}
                onPress={found.loadMore}
              />
            )}
            <MoreFooter pages={found} />
          </>
        )
      }
    </Loaded>
  );
}

function Choices({
  onPick,
  onAdd,
  nearestFirst,
  sought,
}: Offering & {
  onAdd: (name: string) => void;
}): ReactElement {
  const [typed, setTyped] = useState(sought?.name ?? '');
  const name = useSettled(typed).trim();
  const problem = queryProblem(name);
  const online = useOnline();
  const recent = useRecentVenues();
  const words = fold(typed).split(' ');
  const remembered = recent.filter((venue) =>
    words.every((word) => fold(venue.name).includes(word)),
  );
  return (
    <>
      <SearchField
        label={t('posts.venue.search')}
        value={typed}
        onChangeText={setTyped}
        error={problem}
      />
      <ScrollView keyboardShouldPersistTaps="handled" className="-mx-4">
        <View className="gap-3 px-4 pb-2 pt-1">
          {!online ? (
            <>
              <Notice tone="grey" icon="wifi-off">
                {t('posts.venue.offline')}
              </Notice>
              <Rows venues={remembered} onPick={onPick} />
            </>
          ) : name === '' || problem ? (
            <Suggestions nearestFirst={nearestFirst} recent={recent} onPick={onPick} />
          ) : (
            <Found name={name} around={sought && positionOf(sought)} onPick={onPick} />
          )}
        </View>
      </ScrollView>
      {online && (
        <Button
          variant="mint"
          size="small"
          icon="plus"
          label={t('posts.venue.add')}
          onPress={() => onAdd(typed.trim())}
        />
      )}
    </>
  );
}

interface Props extends Offering {
  visible: boolean;
  onClose: () => void;
  title?: string;
}

/** Recent and nearby venues first, or any by name. It closes itself. */
export function VenuePicker({
  visible,
  onClose,
  onPick,
  title,
  nearestFirst,
  sought,
}: Props): ReactElement {
  const nav = useNav();
  const picker = useAddedVenue(onPick);
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title ?? t('posts.venue.title')}
      scroll={false}
    >
      <Choices
        nearestFirst={nearestFirst}
        sought={sought}
        onPick={(venue) => {
          onClose();
          onPick(venue);
        }}
        onAdd={(name) => {
          onClose();
          afterOverlays(() => nav.navigate('AddVenue', { name, picker }));
        }}
      />
    </Sheet>
  );
}
