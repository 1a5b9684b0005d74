import { api, MAX_LIST_ENTRIES, type GuidePage, type Position } from '@food/core';
import { z } from 'zod';
import { venueCards } from '../../domain/cards/cards';
import { addEntries } from '../../domain/lists';
import { listCalled } from '../../domain/lists/by-name';
import { originOf } from '../../domain/ranking';
import { read, write, type Reading } from '../../http/endpoint';
import { cutPage, readCursor } from '../../http/paging';
import { found } from '../../http/refusal';
import { guideAt, headOf, nameOfCopy, placesOf, type Guide } from './guide';

const rankCursor = z.tuple([z.int().min(0)]);

/** One page of a guide, with the viewer's own matches. */
export async function pageOfGuide(
  reading: Reading,
  guide: Guide,
  { cursor, limit }: { cursor?: string; limit: number },
  origin: Position | null = null,
): Promise<GuidePage> {
  const [after] = readCursor(cursor, rankCursor, [0]);
  const page = cutPage(await placesOf(reading.db, guide, after, limit + 1), limit, ({ rank }) => [
    rank,
  ]);
  const cards = await venueCards(
    reading,
    page.items.map(({ id }) => id),
    origin,
  );
  const items = page.items.flatMap(({ id, rank, note, shownAddress: address, photoPath }) => {
    const venue = cards.find((card) => card.id === id);
    return venue ? { rank, venue, address, note, photoPath } : [];
  });
  return { ...page, ...(await headOf(reading.db, guide)), items };
}

export const readGuide = read(api.readGuide, async (reading, { params, query }) => {
  const guide = found(await guideAt(reading.db, params.token, reading.viewer.id), 'list');
  return { ...(await pageOfGuide(reading, guide, query, originOf(query))), guideId: guide.id };
});

export const copyGuide = write(api.copyGuide, async (writing, { params }) => {
  const { db, viewer } = writing;
  const guide = found(await guideAt(db, params.token, viewer.id), 'list');
  const list = await listCalled(writing, nameOfCopy(await headOf(db, guide)));
  const places = await placesOf(db, guide, 0, MAX_LIST_ENTRIES + 1);
  const { added } = await addEntries(
    writing,
    list,
    places.map(({ id, name, note }) => ({ venueId: id, name, note, sourceId: guide.authorId })),
  );
  return { id: list.id, name: list.name, added };
});
