import { api, type Route } from '@food/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { cachedReads, keyOf } from './cache';
import { mapObjects, objectsIn } from './objects';

/** What is true of a venue or a dish for the viewer, whichever answer says it. Not its distance. */
const SHARED_FIELDS = [
  'name',
  'match',
  'fit',
  'diet',
  'dietSources',
  'conflicts',
  'tagCount',
  'avgRating',
  'ratingCount',
  'myRating',
  'wanted',
];

/** It answers for a taste other than the viewer's saved one. */
const OTHER_TASTE = api.previewTaste.path;

function idOf(found: object): unknown {
  return 'match' in found && 'id' in found ? found.id : undefined;
}

function sharedFields(found: object): object {
  return Object.fromEntries(
    Object.entries(found).filter(([field]) => SHARED_FIELDS.includes(field)),
  );
}

/** Brings every cached copy of the venues and dishes in a fresh answer up to date. */
export function updateCopies(route: Route, answer: unknown): void {
  if (route.path === OTHER_TASTE) return;
  const fresh = new Map<unknown, object>();
  for (const found of objectsIn(answer)) {
    const id = idOf(found);
    if (id !== undefined) fresh.set(id, { ...fresh.get(id), ...sharedFields(found) });
  }
  if (fresh.size === 0) return;

  const update = (copy: object): object => {
    const known = fresh.get(idOf(copy));
    if (!known) return copy;
    const held = Object.entries(known).filter(([field]) => field in copy);
    return replaceEqualDeep(copy, { ...copy, ...Object.fromEntries(held) });
  };
  for (const read of cachedReads()) {
    if (keyOf(read)[1] === OTHER_TASTE) continue;
    const data = mapObjects(read.state.data, update);
    // Its order and its reasons are older than the new numbers, so it is fetched when next shown.
    if (data !== read.state.data) read.setState({ data, isInvalidated: true });
  }
}
