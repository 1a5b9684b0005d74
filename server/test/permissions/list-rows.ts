import { api } from '@food/core';
import { addList, onList, saveTo } from '../support/lists';

const SIGNED_IN = [401, 200, 200, 200, 200];
/** The list is the owner's. Nobody else learns that it exists, not even a moderator. */
const ITS_AUTHOR = [401, 404, 404, 200, 404];

async function ownersList({ owner, venue, secrets }) {
  const [name, note] = [crypto.randomUUID(), crypto.randomUUID()];
  const list = await addList(owner, name);
  await saveTo(owner, list, venue, { note });
  secrets.push({ of: owner, kind: 'list', text: name }, { of: owner, kind: 'note', text: note });
  return list;
}

const ofList = (body) => async (cast) => ({ params: { id: (await ownersList(cast)).id }, body });
const ofEntry = (body) => async (cast) => ({ ...onList(await ownersList(cast), cast.venue), body });

export const listRows = {
  getList: [ITS_AUTHOR, ofList()],
  listEntries: [ITS_AUTHOR, ofList()],
  ownLists: [SIGNED_IN],
  listCounts: [SIGNED_IN],
  createList: [SIGNED_IN, () => ({ body: { name: 'Porto' } })],
  renameList: [ITS_AUTHOR, ofList({ name: 'Lisbon' })],
  deleteList: [ITS_AUTHOR, ofList()],
  restoreList: [
    ITS_AUTHOR,
    async (cast) => {
      const input = await ofList()(cast);
      await cast.owner.call(api.deleteList, input);
      return input;
    },
  ],
  saveEntry: [ITS_AUTHOR, ofEntry({})],
  removeEntry: [ITS_AUTHOR, ofEntry()],
  moveEntry: [ITS_AUTHOR, ofEntry({ afterVenueId: null })],
};
