import { api, type Post } from '@food/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, Icon, PagedList, Photo, Skeleton, Tag, Touch } from '@/components/shared';
import { usePages } from '@/lib/api';
import { formatDate, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { usePending, type PendingItem } from '@/lib/outbox';
import { PendingTile } from './PendingTile';
import type { DinerListProps } from './TabbedLists';

const COLUMNS = [0, 1, 2];
/** Whole rows, and more than a tall phone shows. */
const POSTS_PER_PAGE = 24;
const SEAM = 2;

type Tile = Post | PendingItem;

function PostTile({ post }: { post: Post }): ReactElement {
  const nav = useNav();
  const [cover] = post.photos;
  const count = post.photos.length;
  const date = formatDate(post.createdAt);
  return (
    <Touch
      label={joinFacts(
        t('profile.grid.post', { venue: post.venue.name, date, count }),
        post.hidden && t('posts.post.hiddenTag'),
      )}
      onPress={() => nav.push('Post', { id: post.id })}
    >
      <Photo path={cover?.path} blurhash={cover?.blurhash} size="thumb" className="aspect-square">
        {post.hidden && (
          <Tag
            tone="peach"
            label={t('posts.post.hiddenTag')}
            className="absolute bottom-1.5 left-1.5"
          />
        )}
        {count > 1 && (
          <View className="absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full bg-ink/60">
            <Icon name="copy" size={13} tone="white" />
          </View>
        )}
      </Photo>
    </Touch>
  );
}

interface RowProps {
  first: boolean;
  last: boolean;
  cell: (column: number) => ReactElement | undefined;
}

function Row({ first, last, cell }: RowProps): ReactElement {
  return (
    <View
      className={clsx(
        'flex-row overflow-hidden',
        first && 'rounded-t-card',
        last && 'rounded-b-card',
      )}
      style={{ gap: SEAM }}
    >
      {COLUMNS.map((column) => (
        <View key={column} className="flex-1">
          {cell(column)}
        </View>
      ))}
    </View>
  );
}

function GridSkeleton(): ReactElement {
  const cell = (): ReactElement => <Skeleton className="aspect-square rounded-none" />;
  return (
    <View style={{ gap: SEAM }}>
      {[0, 1, 2].map((row) => (
        <Row key={row} first={row === 0} last={row === 2} cell={cell} />
      ))}
    </View>
  );
}

function rowsOf(tiles: Tile[]): Tile[][] {
  const width = COLUMNS.length;
  return Array.from({ length: Math.ceil(tiles.length / width) }, (_, row) =>
    tiles.slice(row * width, (row + 1) * width),
  );
}

function drawTile(tile: Tile | undefined): ReactElement | undefined {
  return tile && ('author' in tile ? <PostTile post={tile} /> : <PendingTile item={tile} />);
}

interface Props extends DinerListProps {
  own: boolean;
  onSeeRecommendations: (() => void) | undefined;
}

export function PostGrid({
  handle,
  frame,
  onRefresh,
  own,
  onSeeRecommendations,
}: Props): ReactElement {
  const nav = useNav();
  const { attach, top, contentStyle, opened } = frame;
  const posts = usePages(api.userPosts, { params: { handle }, query: { limit: POSTS_PER_PAGE } });
  // A post whose answer was lost is in both lists, and its first photo tells which it is.
  const published = new Set<string | undefined>(posts.items.flatMap((post) => post.photoPaths));
  const queued = usePending('post').filter(({ photos }) => !published.has(photos[0]?.mediaPath));
  const tiles = [...(own ? [...queued].reverse() : []), ...posts.items];
  const rows = opened && (posts.data || tiles.length > 0) ? rowsOf(tiles) : undefined;

  const empty = own ? (
    <EmptyState
      icon="camera"
      title={t('profile.grid.emptyOwn')}
      hint={t('profile.grid.emptyOwnHint')}
      action={{ label: t('profile.grid.compose'), onPress: () => nav.navigate('Compose') }}
    />
  ) : (
    <EmptyState
      icon="camera"
      title={t('profile.grid.emptyOther')}
      hint={t('profile.grid.emptyOtherHint', { handle })}
      action={
        onSeeRecommendations && {
          label: t('profile.grid.seeRecommendations'),
          onPress: onSeeRecommendations,
        }
      }
    />
  );
  return (
    <PagedList
      ref={attach}
      pages={{ ...posts, data: rows, refresh: () => Promise.all([posts.refresh(), onRefresh()]) }}
      keyOf={([tile]) => tile?.id ?? ''}
      renderItem={(row, index) => (
        <Row
          first={index === 0}
          last={index + 1 === rows?.length}
          cell={(column) => drawTile(row[column])}
        />
      )}
      gap={SEAM}
      empty={empty}
      skeleton={<GridSkeleton />}
      ListHeaderComponent={top}
      contentContainerStyle={contentStyle}
    />
  );
}
