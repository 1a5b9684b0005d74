import { api, listExportPath, MAX_IMPORT_BYTES, RECOMMENDATIONS } from '@food/core';
import { parse } from 'csv-parse/sync';
import { strToU8, zipSync } from 'fflate';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { APP_LINK_STARTS } from '../src/features/guides/associations';
import { brought, importFile, ofLink, outline, preview, share } from './support/brought';
import { allPages, sharedCommunity } from './support/community';
import { addList, entriesOn, saveTo, wantToTry } from './support/lists';
import { addModerator, block, decideReport, report } from './support/moderation';
import { addVenue, LISBON, metersNorth, PORTO } from './support/places';
import { addPost } from './support/posts';
import { about, recommend } from './support/profiles';
import { review, REVIEW_TEXT } from './support/reviews';
import { makeOwner } from './support/vote-changes';

const FINGERPRINT = Array(32).fill('AB').join(':');
const community = sharedCommunity({
  PUBLIC_URL: 'https://food.example.com/',
  IOS_TEAM_ID: 'abcde12345',
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
});
const CONGA = { lat: 41.14868, lon: -8.60936 };
const places = {};
let local;

beforeAll(async () => {
  local = await community.diner();
  const { city, country } = PORTO;
  const listed = [
    ['Conga', CONGA],
    ['Aviz', { lat: 41.1478, lon: -8.6134 }],
    ['Reitoria'],
    ['Cervejaria Brasão'],
    ['Starbucks'],
    ['Starbucks'],
    ['Café Central'],
    ['100 Montaditos'],
    ['Eat, Pray, Love'],
    ['Sol - Mar'],
    ['らーめん一番'],
  ];
  for (const [at, [name, pin = metersNorth(PORTO, 400 * (at + 1))]] of listed.entries()) {
    places[name] = await addVenue(local, { name, city, country, lat: pin.lat, lon: pin.lon });
  }
  places.Ramiro = await addVenue(local, { name: 'Ramiro' });
});

const read = async (file) => outline(await preview(local, file));
const refusalOf = async (file) => {
  const { status, body } = await local.send(api.previewImport, { file });
  return `${status} ${body.error?.message}`;
};
const geoJson = (...points) =>
  JSON.stringify({
    features: points.map(([name, { lat, lon }]) => ({
      geometry: { coordinates: [lon, lat] },
      properties: { name },
    })),
  });
const WANT_TO_GO = [
  'Reitoria: Book ahead, sit upstairs',
  '(Starbucks)',
  '(Casa do Moinho Azul): =ask Rui',
];

describe('reading', () => {
  test.each([
    ['Saved Places.json', ['Conga', 'Aviz', '(Torre do Vento Falso)'], 1],
    ['Saved Places (older).json', ['Conga'], 0],
    ['Want to go.csv', WANT_TO_GO, 0],
    ['Wunschziele.csv', ['Cervejaria Brasão: Früh kommen'], 0],
    ['pasted-places.txt', ['Reitoria', 'Conga: for the bifanas', 'Aviz'], 0],
  ])('%s', async (name, entries, leftOut) => {
    const answer = await preview(local, brought(name));
    expect([outline(answer), answer.leftOut]).toEqual([entries, leftOut]);
  });

  test.each([';', '\t', ','])(
    'a file re-saved with %j gives the same result',
    async (separator) => {
      const rows = parse(brought('Want to go.csv'), { relax_column_count: true });
      const padded = rows.map((row) =>
        [0, 1, 2, 3, 4].map((at) => `"${row[at] ?? ''}"`).join(separator),
      );
      expect(await read(`\ufeff${padded.join('\r\n')}\r\n`)).toEqual(WANT_TO_GO);
    },
  );

  test.each([
    ['タイトル,メモ,URL\nらーめん一番,辛い,', ['らーめん一番: 辛い']],
    ['Kichwa,Dokezo,Anwani\nConga,hot,https://maps.example/?cid=1', ['Conga: hot']],
    ['Who,Restaurant,City\nRui,Ramiro,Lisbon\n,Conga,Faro', ['Ramiro: Who: Rui', '(Conga)']],
    ['Name\nEat, Pray, Love', ['Eat, Pray, Love']],
    ['Dinner:\n100 Montaditos\n- [ ] conga (cash only)', ['100 Montaditos', 'Conga: cash only']],
    [
      'Sol - Mar\nEat, Pray, Love\nRamiro, Lisbon',
      ['Sol - Mar', 'Eat, Pray, Love', 'Ramiro: Lisbon'],
    ],
    ['Aviz\nhttps://blog.example/aviz', ['Aviz: https://blog.example/aviz']],
    ['https://maps.example/maps/place/Conga+Bar/data=!3d41.1487!4d-8.6094', ['Conga']],
  ])('%j', async (text, entries) => expect(await read(text)).toEqual(entries));

  test('a zip gives each place once, with its lists, and passes over other files', async () => {
    const answer = await preview(
      local,
      zipSync({
        'Takeout/Maps (Meine Orte)/Gespeicherte Orte.json': brought('Saved Places.json'),
        'Takeout/Maps (Meine Orte)/Bewertungen.json': brought('Reviews.json'),
        'Takeout/Gespeichert/Wunschziele.csv': brought('Wunschziele.csv'),
        'Takeout/Kontakte/Alle.csv': strToU8('Name,Phone\nRui,123'),
        'Takeout/Gespeichert/Kaputt.json': strToU8('{"features":['),
        '__MACOSX/Takeout/._Wunschziele.csv': Uint8Array.of(0, 255),
      }),
    );
    expect(answer.entries.map(({ lists, stars }) => [...lists, stars])).toEqual([
      ['Gespeicherte Orte', 4],
      ['Gespeicherte Orte', null],
      ['Gespeicherte Orte', null],
      ['Wunschziele', null],
    ]);
    expect(answer.unreadFiles).toEqual([expect.stringMatching(/^Kaputt.json: .* damaged/)]);
  });

  test('what cannot be read is refused with its cause', async () => {
    const lines = (count) => Array.from({ length: count }, (_, at) => `Place ${at}`).join('\n');
    const large = new Uint8Array(MAX_IMPORT_BYTES + 1);
    expect((await preview(local, lines(5000))).entries).toHaveLength(5000);
    expect(await refusalOf(lines(5001))).toMatch(/^422 .* more than 5,000 places/);
    expect(await refusalOf(large)).toMatch(/^413 .* 30 MB/);
    expect(await refusalOf(zipSync({ 'a.csv': large }, { level: 1 }))).toMatch(
      /^413 .* unpacks to/,
    );
    expect(await refusalOf(zipSync({ 'a.csv': brought('Want to go.csv') }).slice(0, 99))).toMatch(
      /damaged/,
    );
    expect(await refusalOf(zipSync({ 'xl/workbook.xml': strToU8('<a/>') }))).toMatch(/CSV UTF-8/);
    expect(await refusalOf(Buffer.from('Brasão', 'latin1'))).toMatch(/not UTF-8/);
    expect(await refusalOf('Eatery,Note,City\nConga,,Porto')).toMatch(/no column of names/);
    expect(await refusalOf('')).toMatch(/^422 No saved places/);
  });
});

describe('matching', () => {
  const found = async (file, cityId) =>
    (await preview(local, file, cityId)).entries.map(
      ({ venue, candidates }) => venue?.name ?? candidates.map(({ name }) => name),
    );

  test('by position, the name must be alike and the place near', async () => {
    const central = metersNorth(places['Café Central'], 90);
    const points = [
      ['Conga', metersNorth(CONGA, 2000)],
      ['Hotel Conga', CONGA],
      ['Another Place', CONGA],
      ['Restaurante Central', central],
      ['Central Porto', central],
      ['Reitorria', places.Reitoria],
      ['Starbucks', metersNorth(places.Starbucks, 20)],
    ];
    expect(await found(geoJson(...points))).toEqual([
      ['Conga'],
      ['Conga'],
      [],
      ['Café Central'],
      'Café Central',
      'Reitoria',
      'Starbucks',
    ]);
  });

  test('by name, it must be the only one in the city; the rest are candidates', async () => {
    expect(await found('Starbucks\nRamiro\nReitorria\nBrasao\nCafé')).toEqual([
      ['Starbucks', 'Starbucks'],
      ['Ramiro'],
      ['Reitoria'],
      'Cervejaria Brasão',
      [],
    ]);
    expect(await found('Ramiro', LISBON.id)).toEqual(['Ramiro']);
  });
});

describe('saving and exporting', () => {
  const exported = ({ token }, { id }, format) =>
    community.app.inject({
      url: `/v1${listExportPath(id, format)}`,
      headers: { authorization: `Bearer ${token}` },
    });

  test('a preview saves nothing, and importing twice adds nothing', async () => {
    const diner = await community.diner();
    await preview(diner, brought('Want to go.csv'));
    expect(await entriesOn(diner, wantToTry)).toEqual([]);
    expect(await importFile(diner, brought('Want to go.csv'))).toMatchObject({
      added: 3,
      skipped: 0,
    });
    expect(await importFile(diner, brought('Want to go.csv'))).toMatchObject({
      added: 0,
      skipped: 3,
    });
    expect(outline({ entries: await entriesOn(diner, wantToTry) })).toEqual(WANT_TO_GO);
  });

  test('named lists are started once', async () => {
    const diner = await community.diner();
    const input = {
      params: wantToTry,
      body: { entries: [{ name: 'Somewhere', lists: ['Rome', 'rome'] }] },
    };
    await diner.call(api.importPlaces, input);
    await diner.call(api.importPlaces, input);
    const lists = await allPages(diner, api.ownLists);
    expect(lists.map(({ name, count }) => [name, count])).toEqual([
      ['Want to try', 0],
      ['Rome', 1],
    ]);
  });

  test('many places on many lists are refused before any is saved', async () => {
    const diner = await community.diner();
    const lists = Array.from({ length: 100 }, (_, at) => `List ${at}`);
    const entries = Array.from({ length: 201 }, (_, at) => ({ name: `Place ${at}`, lists }));
    const { status } = await diner.send(api.importPlaces, { params: wantToTry, body: { entries } });
    expect(status).toBe(422);
    expect((await diner.call(api.listCounts)).lists).toBe(0);
  });

  test('stars are offered, earn nothing, and replace no rating', async () => {
    const diner = await community.diner();
    const [entry] = (await preview(diner, brought('Reviews.json'))).entries;
    expect(entry).toMatchObject({ venue: { name: 'Conga' }, stars: 4, wanted: false });
    const [fresh, rated, owned] = [
      await addVenue(local),
      await addVenue(local),
      await addVenue(local),
    ];
    await diner.call(api.rateVenue, { params: rated, body: { stars: 2 } });
    await makeOwner(community, diner, owned);
    const { points } = await diner.call(api.getMe);
    const ratings = [fresh, rated, owned].map(({ id }) => ({ venueId: id, stars: 4 }));
    const answer = await diner.call(api.importPlaces, {
      params: wantToTry,
      body: { entries: [], ratings },
    });
    const averages = [];
    for (const params of [fresh, rated, owned])
      averages.push((await diner.call(api.getVenue, { params })).avgRating);
    expect([answer.rated, averages]).toEqual([1, [4, 2, null]]);
    expect((await diner.call(api.getMe)).points).toBe(points);
  });

  test('notes stay text in each format, and an export imports as the same list', async () => {
    const diner = await community.diner();
    await importFile(diner, brought('Want to go.csv'));
    await saveTo(diner, wantToTry, places.Conga, { note: '<b>Hot</b> & "cheap"' });
    const [csv, kml, geojson] = await Promise.all(
      ['csv', 'kml', 'geojson'].map(
        async (format) => (await exported(diner, wantToTry, format)).body,
      ),
    );
    expect(parse(csv, { bom: true }).slice(3)).toEqual([
      ['Casa do Moinho Azul', "'=ask Rui", '', '', '', ''],
      ['Conga', '<b>Hot</b> & "cheap"', 'Rua Augusta 1', 'Porto', '41.14868', '-8.60936'],
    ]);
    expect(kml).toContain('<description>&amp;lt;b&gt;Hot');
    expect(kml).toContain('<coordinates>-8.60936,41.14868</coordinates>');
    for (const file of [csv, geojson]) {
      expect(await read(file)).toEqual([...WANT_TO_GO, 'Conga: <b>Hot</b> & "cheap"']);
      expect((await importFile(diner, file)).added).toBe(0);
    }
    await recommend(diner, places.Aviz);
    await review(diner, places.Reitoria);
    expect((await exported(diner, { id: RECOMMENDATIONS }, 'csv')).body).toContain('Aviz');
    expect((await exported(diner, { id: 'been' }, 'csv')).body).toContain('Reitoria');
    expect((await exported(local, await addList(diner), 'csv')).statusCode).toBe(404);
  });
});

describe('public pages', () => {
  const visit = (url, headers) =>
    community.app.inject({ url: url.replace('https://food.example.com', ''), headers });
  const statusOf = async ({ url }) => (await visit(url)).statusCode;

  async function sharedList() {
    const owner = await community.diner({ displayName: 'Ana <i>' });
    const list = await addList(owner, 'May & June');
    await saveTo(owner, list, places.Conga, {
      note: '<script>alert(1)</script>',
      from: local.handle,
    });
    await saveTo(owner, list, places.Ramiro);
    await importFile(owner, 'Clinic of Dr Sousa', list);
    return { owner, list, link: await share(owner, list) };
  }

  test("a page holds its owner's words and photos as text, and nobody else's", async () => {
    const theirs = await addPost(community, local, places.Conga.id);
    await review(local, places.Conga);
    const { owner, list, link } = await sharedList();
    const own = await addPost(community, owner, places.Ramiro.id);
    expect(link.url).toMatch(/^https:\/\/food\.example\.com\/g\/[\w-]{22}$/);
    expect(await share(owner, list)).toEqual(link);
    const { body, headers } = await visit(link.url, { 'user-agent': 'Android' });
    for (const shown of [
      'May &amp; June',
      '2 picks',
      'Ana &lt;i&gt;',
      '&lt;script&gt;',
      'geo:41.14868',
      'prefers-color-scheme:dark',
    ]) {
      expect(body).toContain(shown);
    }
    expect(body).toContain(
      `og:image" content="https://food.example.com/v1/media/${own.photoPaths[0]}`,
    );
    for (const secret of ['<script', 'Sousa', REVIEW_TEXT, theirs.photoPaths[0], local.handle]) {
      expect(body).not.toContain(secret);
    }
    expect(headers).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
    });
  });

  test('the recommendations of one city, with a picture for chats', async () => {
    const owner = await community.diner();
    for (const venue of [places.Ramiro, places.Aviz]) await recommend(owner, venue);
    const { body } = await visit((await share(owner, { id: RECOMMENDATIONS }, PORTO.id)).url);
    expect(body).toMatch(/og:title" content="Where to eat in Porto".*Aviz/s);
    expect(body).not.toContain('Ramiro');
    const picture = await visit(/og:image" content="([^"]+)/.exec(body)[1]);
    expect(picture.headers['content-type']).toBe('image/png');
  });

  test('looking at the page first makes no link', async () => {
    const owner = await community.diner();
    await importFile(owner, brought('Want to go.csv'));
    const shown = await owner.call(api.previewGuide, { params: wantToTry });
    expect(shown).toMatchObject({
      count: 1,
      unmatchedCount: 2,
      links: [],
      items: [{ venue: { name: 'Reitoria' } }],
    });
  });

  test('a withdrawn link stays dead, and a new one differs', async () => {
    const { owner, list, link } = await sharedList();
    const forPorto = await share(owner, list, PORTO.id);
    await owner.call(api.withdrawGuideLink, { params: list, query: { linkId: link.id } });
    const again = await share(owner, list);
    expect(await Promise.all([link, forPorto, again].map(statusOf))).toEqual([404, 200, 200]);
    await owner.call(api.withdrawGuideLink, { params: list });
    expect(await Promise.all([forPorto, again].map(statusOf))).toEqual([404, 404]);
  });

  test.each([
    ['its list is deleted', ({ owner, list }) => owner.call(api.deleteList, { params: list })],
    [
      'its owner leaves',
      ({ owner }) => owner.call(api.requestDeletion, { body: { confirm: 'DELETE' } }),
    ],
    [
      'its owner is suspended',
      async ({ owner }) => (await addModerator(community)).call(api.suspend, about(owner)),
    ],
  ])('a page stops when %s', async (_, end) => {
    const shared = await sharedList();
    await end(shared);
    expect(await statusOf(shared.link)).toBe(404);
    expect((await local.send(api.readGuide, ofLink(shared.link))).status).toBe(404);
  });

  test('three reports hide every page of a list until a moderator decides', async () => {
    const { owner, list, link } = await sharedList();
    const forPorto = await share(owner, list, PORTO.id);
    let last;
    for (let count = 0; count < 3; count += 1)
      last = await report(await community.diner(), 'list', link);
    expect(await Promise.all([link, forPorto].map(statusOf))).toEqual([404, 404]);
    await expect(share(owner, list, LISBON.id)).rejects.toThrow(/409/);
    const [told] = await allPages(owner, api.notifications);
    expect(told).toMatchObject({ type: 'moderation', subject: 'list', text: 'May & June' });
    await decideReport(await addModerator(community), last, 'reject');
    expect(await statusOf(link)).toBe(200);
  });

  test('a signed-in reader gets their own matches and one copy, unless blocked', async () => {
    const { owner, link } = await sharedList();
    const reader = await community.diner({ cuisines: ['italian'] });
    const items = await allPages(reader, api.readGuide, ofLink(link), 1);
    expect(items.map(({ rank, venue }) => [rank, venue.name])).toEqual([
      [1, 'Conga'],
      [2, 'Ramiro'],
    ]);
    expect(items[0].venue.match).toEqual(
      (await reader.call(api.getVenue, { params: places.Conga })).match,
    );
    const copy = await reader.call(api.copyGuide, ofLink(link));
    expect(await reader.call(api.copyGuide, ofLink(link))).toEqual({ ...copy, added: 0 });
    const copied = await entriesOn(reader, copy);
    expect(copied.map(({ name, from }) => [name, from.handle])).toEqual([
      ['Conga', owner.handle],
      ['Ramiro', owner.handle],
    ]);
    await block(owner, reader);
    expect((await reader.send(api.readGuide, ofLink(link))).status).toBe(404);
  });

  test("the page of a copy has neither its source's name nor their notes", async () => {
    const [author, copier] = [await community.diner(), await community.diner()];
    await recommend(author, places.Conga, 'Ask for extra sauce');
    await recommend(author, places.Aviz, 'Sit by the window');
    const source = await share(author, { id: RECOMMENDATIONS });
    const copy = await copier.call(api.copyGuide, ofLink(source));
    await saveTo(copier, copy, places.Conga, { note: 'Ask for extra sauce' });
    await saveTo(copier, copy, places.Aviz, { note: 'For my birthday' });
    const notes = (await entriesOn(copier, copy)).map(({ note }) => note);
    expect(notes).toEqual(['Ask for extra sauce', 'For my birthday']);

    const link = await share(copier, copy);
    const { body } = await visit(new URL(link.url).pathname);
    const inApp = JSON.stringify(await local.call(api.readGuide, ofLink(link)));
    for (const shown of [body, inApp]) {
      expect(shown).toMatch(/Where to eat in Porto/);
      expect(shown).toContain('For my birthday');
      expect(shown).not.toContain('extra sauce');
      expect(shown).not.toContain(`@${author.handle}`);
    }
  });

  test("a venue's page has its facts and average, and no diner's words", async () => {
    const venue = await addVenue(local);
    await review(local, venue, { stars: 4 });
    const { body } = await visit(`/p/${venue.id}`);
    expect(body).toMatch(/4\.0 out of 5 from 1 rating.*Rua Augusta 1, Lisbon/s);
    expect(body).toContain(`href="/venues/${venue.id}?join=1"`);
    expect(body).not.toContain(REVIEW_TEXT);
    expect(await community.stranger.call(api.publicVenue, { params: venue })).toMatchObject({
      avgRating: 4,
    });
    expect(await statusOf({ url: `/p/${crypto.randomUUID()}` })).toBe(404);
  });

  test('the association files name the builds in the settings', async () => {
    const [details] = (await visit('/.well-known/apple-app-site-association')).json().applinks
      .details;
    expect(details.appIDs).toEqual(['ABCDE12345.app.fooddiscovery']);
    expect(details.components).toContainEqual({ '/': '/g/*' });
    const [{ target }] = (await visit('/.well-known/assetlinks.json')).json();
    expect(target).toMatchObject({
      package_name: 'app.fooddiscovery',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });

  test('a phone build claims the same links', async () => {
    vi.stubEnv('API_URL', 'https://food.example.com');
    const { ios, android } = (await import('../../mobile/app.config').finally(vi.unstubAllEnvs))
      .default;
    expect(ios.associatedDomains).toEqual(['applinks:food.example.com']);
    expect(android.intentFilters[0].data.map(({ pathPrefix }) => pathPrefix)).toEqual(
      APP_LINK_STARTS,
    );
  });
});
