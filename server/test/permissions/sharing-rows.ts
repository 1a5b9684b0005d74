import { ofLink, share } from '../support/brought';
import { addList, saveTo } from '../support/lists';

const PUBLIC = Array(5).fill(200);
const SIGNED_IN = [401, 200, 200, 200, 200];
/** Only the list's owner learns that it exists. */
const ITS_OWNER = [401, 404, 404, 200, 404];

let ownersList;
async function listOf({ owner, elsewhere }) {
  ownersList ??= await addList(owner, 'To share');
  await saveTo(owner, ownersList, elsewhere);
  return ownersList;
}

const ofList = (body) => async (cast) => ({ params: { id: (await listOf(cast)).id }, body });

async function bystandersLink({ bystander, elsewhere }) {
  const list = await addList(bystander);
  await saveTo(bystander, list, elsewhere);
  return ofLink(await share(bystander, list));
}

export const sharingRows = {
  previewImport: [SIGNED_IN, () => ({ file: 'Conga' })],
  importPlaces: [ITS_OWNER, ofList({ entries: [{ name: 'Conga' }] })],
  previewGuide: [ITS_OWNER, ofList()],
  makeGuideLink: [ITS_OWNER, ofList({})],
  withdrawGuideLink: [ITS_OWNER, ofList()],
  readGuide: [SIGNED_IN, bystandersLink],
  copyGuide: [SIGNED_IN, bystandersLink],
  publicVenue: [PUBLIC, ({ venue }) => ({ params: { id: venue.id } })],
};

export const exportRow = [
  ITS_OWNER,
  async (cast) => ({ url: `/v1/me/lists/${(await listOf(cast)).id}/export` }),
];
