import { api } from '@food/core';
import { read } from '../../http/endpoint';
import { pageToTry } from '../guide/worth-a-try';
import { tableFor } from './access';
import { partyOf, tastesOf } from './party';
import { filterOfTable, scopeOfTable } from './places';

export const tableWorthATry = read(api.tableWorthATry, async (reading, { params, query }) => {
  const seen = await tableFor(reading, params.id, 'seated');
  const tastes = tastesOf(await partyOf(reading, seen.table));
  if (tastes.length === 0) return { items: [], nextCursor: null };
  return pageToTry(reading, query, {
    scope: scopeOfTable(seen),
    filter: await filterOfTable(reading, seen, query),
    tastes,
    at: seen.table.at ?? reading.now,
  });
});
