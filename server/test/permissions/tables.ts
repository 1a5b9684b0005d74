import { api } from '@food/core';
import { LISBON } from '../support/places';
import { askToJoin, atTable, GUEST, seatOf, tableOf, voteAt } from '../support/tables';

// The owner hosts, the diner is seated, the rival has only asked, and the moderator has no part.
const HOST = [401, 403, 403, 200, 404];
const SEATED = [401, 200, 403, 200, 404];
const SIGNED_IN = [401, 200, 200, 200, 200];

async function newTable({ owner, diner, rival }) {
  const table = await tableOf(owner, [diner]);
  await askToJoin(table, rival);
  return table;
}

/** Each call gets a table of its own, and the last is ended, since a host may have only so many. */
function atNewTable(request) {
  return async (cast, caller) => {
    if (cast.table) await cast.owner.send(api.endTable, atTable(cast.table));
    cast.table = await newTable(cast);
    return request(cast.table, cast, caller);
  };
}

const withBody = (body?) => atNewTable((table) => atTable(table, body));
const ofGuest = (body?) =>
  atNewTable(async (table, { owner }) => {
    const guest = await owner.call(api.addGuest, atTable(table, GUEST));
    return { params: { id: table.id, guestId: guest.id }, body };
  });
const ofVote = atNewTable((table, { venue }) => voteAt(table, venue));

/** Only these show needs, and only between the owner and the diner, who sit together. */
export const SHOWS_NEEDS = ['getTable', 'tablePlaces', 'tableWorthATry'];

export const TABLE_ROWS = {
  ownTables: [SIGNED_IN, atNewTable(() => ({}))],
  startTable: [SIGNED_IN, () => ({ body: { name: 'Lunch', cityId: LISBON.id } })],
  getTable: [[401, 200, 200, 200, 404], withBody()],
  changeTable: [HOST, withBody({ name: 'Supper' })],
  endTable: [HOST, withBody()],
  renewTableCode: [HOST, withBody()],
  previewTable: [SIGNED_IN, atNewTable(({ inviteCode }) => ({ query: { inviteCode } }))],
  askToJoin: [SIGNED_IN, atNewTable(({ inviteCode }) => ({ body: { inviteCode } }))],
  giveSeat: [HOST, atNewTable((table, { rival }) => seatOf(table, rival))],
  removeSeat: [[401, 200, 403, 200, 404], atNewTable((table, { diner }) => seatOf(table, diner))],
  addGuest: [HOST, withBody(GUEST)],
  changeGuest: [HOST, ofGuest(GUEST)],
  removeGuest: [HOST, ofGuest()],
  tablePlaces: [SEATED, withBody()],
  tableWorthATry: [SEATED, withBody()],
  voteForPlace: [SEATED, ofVote],
  withdrawVote: [SEATED, ofVote],
  choosePlace: [HOST, atNewTable((table, { venue }) => atTable(table, { venueId: venue.id }))],
};
