import { api } from '@food/core';
import { LISBON } from './places';

export const GUEST = { name: 'Grandma', cuisines: ['thai'] };

export const atTable = ({ id }, body?) => ({ params: { id }, body });
export const seatOf = ({ id }, { handle }) => ({ params: { id, handle } });
export const voteAt = ({ id }, venue) => ({ params: { id, venueId: venue.id } });

export function askToJoin({ inviteCode }, diner) {
  return diner.call(api.askToJoin, { body: { inviteCode } });
}

/** A table at which the others have asked and been admitted, in that order. */
export async function tableOf(host, others = [], details = { cityId: LISBON.id }) {
  const table = await host.call(api.startTable, { body: { name: 'Friday dinner', ...details } });
  for (const other of others) {
    await askToJoin(table, other);
    await host.call(api.giveSeat, seatOf(table, other));
  }
  return table;
}
