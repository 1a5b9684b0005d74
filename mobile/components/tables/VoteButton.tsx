import { api, type DiningTable, type VenueRef } from '@food/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Icon, Text, Touch } from '@/components/shared';
import { write } from '@/lib/api';
import { t } from '@/lib/i18n';

type Votes = DiningTable['votes'];

function withOwnVote(votes: Votes, venue: VenueRef, mine: boolean): Votes {
  const listed = votes.some((vote) => vote.venue.id === venue.id);
  return (listed ? votes : [...votes, { venue, count: 0, mine: false }])
    .map((vote) =>
      vote.venue.id === venue.id && vote.mine !== mine
        ? { ...vote, mine, count: vote.count + (mine ? 1 : -1) }
        : vote,
    )
    .filter(({ count }) => count > 0)
    .sort((one, other) => other.count - one.count);
}

/** Resolves to whether the server took it. */
export async function setVote(id: string, venue: VenueRef, mine: boolean): Promise<boolean> {
  const { ok } = await write(
    mine ? api.voteForPlace : api.withdrawVote,
    { params: { id, venueId: venue.id } },
    {
      optimistic: (_, cache) =>
        cache.update(api.getTable, (table) =>
          table.id === id ? { ...table, votes: withOwnVote(table.votes, venue, mine) } : table,
        ),
    },
  );
  return ok;
}

export function VoteButton({
  table,
  venue,
}: {
  table: DiningTable;
  venue: VenueRef;
}): ReactElement {
  const { count = 0, mine = false } = table.votes.find((vote) => vote.venue.id === venue.id) ?? {};
  const tone = mine ? 'white' : 'ink-body';
  return (
    <Touch
      role="checkbox"
      aria-checked={mine}
      label={t('tables.place.vote', { name: venue.name, count })}
      onPress={() => void setVote(table.id, venue, !mine)}
      className={clsx(
        'min-h-11 min-w-14 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
        mine ? 'border-brand bg-brand' : 'border-line bg-card',
      )}
    >
      <Icon name="thumbs-up" size={16} tone={tone} />
      {count > 0 && (
        <Text variant="label" tone={tone}>
          {count}
        </Text>
      )}
    </Touch>
  );
}
