import { api, closeness, DIMENSIONS, fromValues, MIN_TAGS } from '@food/core';
import { saveMedia } from '../../../server/src/domain/media/files';
import { contextOf } from '../../../server/src/platform/services';
import { tastedAs } from './dice';
import type { Member } from './members';
import { MENUS, valuesOf, type MenuLine } from './menus';
import type { Place, Stage } from './stage';
import * as voices from './voices';

/** By a place's order, the tasters of each dish: enough for a match, one short of it, or none. */
const TASTERS = [[4, 3, 2, 0], [3, 3], [3, 0], [3]];

/** The others stay untasted, and so show an estimate. */
export function isVisited({ order }: Place): boolean {
  return order < TASTERS.length;
}

function coursesAt({ cuisine, order }: Place): { line: MenuLine; count: number }[] {
  const menu: MenuLine[] = MENUS[cuisine];
  const counts = TASTERS[order] ?? [];
  return menu
    .slice(order, order + counts.length)
    .map((line, at) => ({ line, count: counts[at] ?? 0 }));
}

/** The pictures that a visit will post. */
export function picturesAt(place: Place): string[] {
  return coursesAt(place).flatMap(({ line, count }) => (count < MIN_TAGS ? [] : [line[1]]));
}

async function review(
  { dice }: Stage,
  taster: Member,
  id: string,
  values: number[],
): Promise<void> {
  const strongest = DIMENSIONS[values.indexOf(Math.max(...values))] ?? 'savory';
  const liking = closeness(valuesOf(taster.taste), values, 1);
  const stars = Math.max(1, Math.min(5, Math.round((liking - 25) / 14 + dice.fraction())));
  const sentences = [voices.OPINIONS[stars - 1] ?? [], voices.REMARKS[strongest], voices.ASIDES];
  const text = sentences.map((choices) => dice.pick(choices)).join(' ');
  const body = { stars, text, tasteTags: fromValues(tastedAs(dice, values)) };
  await taster.call(api.reviewDish, { params: { id }, body });
}

async function post(
  { services, cast, dice, pictures }: Stage,
  author: Member,
  subject: { venueId: string; dishId: string },
  picture: string,
): Promise<void> {
  const photoPaths = [await saveMedia(contextOf(services), author.id, await pictures(picture))];
  const body = { ...subject, caption: dice.pick(voices.CAPTIONS), photoPaths };
  const params = { id: (await author.call(api.createPost, { body })).id };
  const likers = cast.some(1 + dice.below(2), author);
  const [talker] = likers;
  for (const liker of likers) await liker.call(api.likePost, { params });
  if (dice.below(2) > 0) return;
  await talker?.call(api.addComment, { params, body: { text: dice.pick(voices.COMMENTS) } });
}

/** A day at a place: dishes are added, reviewed and posted, and the place is rated and saved. */
export async function visit(stage: Stage, place: Place): Promise<void> {
  const { cast, dice } = stage;
  const { regular, diner } = cast;
  const params = { id: place.id };
  const absent = place.owned ? [regular, cast.owner] : [regular];
  for (const [course, { line, count }] of coursesAt(place).entries()) {
    const [name, picture, digits] = line;
    const dish = await regular.call(api.addDish, { params, body: { name } });
    if (count === 0) continue;
    const tasters = [regular, ...cast.some(count - 1, ...absent)];
    for (const taster of tasters) await review(stage, taster, dish.id, valuesOf(digits));
    const author = course === 0 && place.order > 0 ? regular : dice.pick([...tasters, diner]);
    if (count < MIN_TAGS) continue;
    await post(stage, author, { venueId: place.id, dishId: dish.id }, picture);
  }

  // The least visited have no ratings yet.
  if (place.order === TASTERS.length - 1) return;
  const stars = 4 + dice.below(2);
  const text = `${dice.pick(voices.OPINIONS[stars - 1] ?? [])} ${dice.pick(voices.ASIDES)}`;
  await regular.call(api.reviewVenue, { params, body: { stars, text } });
  const fans = place.order === 1 && dice.below(2) === 0 ? [diner] : cast.some(1, ...absent);
  for (const fan of fans) await fan.call(api.rateVenue, { params, body: { stars } });
  for (const fan of place.order < 2 ? [regular, ...fans] : fans) {
    const body = { note: dice.pick(voices.NOTES) };
    await fan.call(api.recommend, { params: { venueId: place.id }, body });
  }
}
