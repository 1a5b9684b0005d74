import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { api, distanceMeters } from '@food/core';
import { eq, sql } from 'drizzle-orm';
import { compressBlock } from 'lz4js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { finishUpgrades } from '../src/features/upgrade';
import {
  houseNumbers,
  pendingUpgrades,
  streets,
  streetTiles,
  venues,
} from '../src/platform/db/schema';
import { allPages, sharedCommunity } from './support/community';
import { importExtract, node, road, tileFeatures, way } from './support/extracts';
import { encodePbf } from './support/pbf';
import { addDish, addVenue, metersNorth, PORTO } from './support/places';

const community = sharedCommunity();
const north = (meters) => metersNorth(PORTO, meters);
const east = (position, degrees) => ({ ...position, lon: position.lon + degrees });
const restaurant = (id, position, name, tags = {}) =>
  node(id, position, { amenity: 'restaurant', ...(name && { name }), ...tags });
const stored = () => community.db.select().from(venues).orderBy(venues.name, venues.lat);
const load = (content) => importExtract(community, content);
const brought = (name) => readFile(new URL(`support/${name}.osm.pbf`, import.meta.url));
let ana;

beforeAll(async () => {
  ana = await community.diner();
});
beforeEach(async () => {
  for (const table of [venues, streets, streetTiles]) await community.db.delete(table);
});

describe('venues', () => {
  test('come from nodes, ways and relations in any order, and what is skipped is explained', async () => {
    const cafe = (name) => ({ amenity: 'cafe', name });
    const members = [{ type: 'way', ref: 3, role: 'outer' }];
    const report = await load([
      node(12, north(240)),
      node(11, north(200)),
      restaurant(1, north(0), ' A  node ', { 'addr:street': 'Rua Nova', 'addr:housenumber': '5' }),
      restaurant(2, north(50)),
      restaurant(3, north(60), 'x'.repeat(101)),
      restaurant(4, north(70), 'Gone', { disused: 'yes' }),
      node(5, north(80), { amenity: 'bar', name: 'Not ours' }),
      way(3, [11, 12]),
      way(1, [11, 999, 12], cafe('B way with a missing node')),
      way(2, [998, 999], cafe('Outside')),
      { type: 'relation', id: 1, members, tags: cafe('C relation') },
    ]);
    const rows = await stored();
    expect(rows).toMatchObject([
      {
        name: 'A node',
        kind: 'restaurant',
        address: 'Rua Nova 5',
        geoSourceId: 'n1',
        cityId: PORTO.id,
      },
      { kind: 'cafe', geoSourceId: 'w1', dietarySource: 'osm' },
      { geoSourceId: 'r1' },
    ]);
    expect(distanceMeters(rows[1], north(220))).toBe(0);
    expect(report).toContain('Reading: 100%');
    expect(report).toContain('3 added');
    expect(report).toContain('Skipped 1: no name (n2)');
    expect(report).toContain('Skipped 1: a name that is too long or unreadable (n3)');
    expect(report).toContain('Skipped 1: closed (n4)');
    expect(report).toContain('Skipped 1: no position inside the extract (w2)');
  });

  test.each([
    [{ cuisine: 'japanese;sushi' }, ['japanese'], []],
    [{ cuisine: 'burger; sandwich' }, ['burger', 'sandwich'], []],
    [{ cuisine: 'regional, steakhouse' }, ['portuguese', 'steakhouse'], []],
    [{ cuisine: 'Middle Eastern;_Coffee_Shop;constructor' }, ['middle_eastern', 'coffee'], []],
    [{ cuisine: 'pizza', 'diet:vegetarian': 'no' }, ['pizza'], []],
    [{ cuisine: 'vegetarian', 'diet:vegetarian': 'no' }, [], []],
    [{ cuisine: 'vegan' }, [], ['vegetarian', 'vegan']],
    [{ 'diet:vegan': 'limited', 'diet:gluten_free': 'only' }, [], ['gluten-free']],
  ])('%j gives the cuisines %j and the flags %j', async (tags, cuisines, dietary) => {
    await load([restaurant(1, PORTO, 'Tags', tags)]);
    expect(await stored()).toMatchObject([{ cuisines, dietary }]);
  });

  test('one name is merged within 30 m, with the facts of both, and is a branch beyond', async () => {
    const extract = [
      restaurant(1, north(0), 'Chain'),
      restaurant(2, north(30), 'CHAIN', { cuisine: 'thai' }),
      restaurant(3, north(65), 'Chain'),
    ];
    await load(extract);
    expect(await load(extract)).toContain('0 added, 0 updated, 2 unchanged');
    expect(await stored()).toMatchObject([{ cuisines: ['thai'] }, { geoSourceId: 'n3' }]);
  });

  test("again, it follows the mappers but keeps an edit, a filled gap and a diner's venue", async () => {
    const theirs = await addVenue(ana, { name: 'D diner', ...PORTO, ...north(900) });
    const extract = (name) => [
      restaurant(1, north(0), name),
      restaurant(2, north(300), 'B gap'),
      restaurant(3, north(600), 'C edited'),
      restaurant(4, north(910), 'D Diner', { cuisine: 'pizza' }),
    ];
    await load(extract('A Almendra'));
    const [first, gap, edited] = await stored();
    await ana.call(api.fillVenueGaps, { params: { id: gap.id }, body: { cuisines: ['greek'] } });
    const moderator = await community.diner();
    await community.admin('grant-moderator', moderator.handle);
    const body = { name: 'C renamed', ...north(5000) };
    await moderator.call(api.editVenue, { params: { id: edited.id }, body });

    expect(await load(extract('A Almendra Nova'))).toContain(
      '0 added, 1 updated, 1 unchanged, 2 left',
    );
    expect(await stored()).toMatchObject([
      { id: first.id, name: 'A Almendra Nova' },
      { cuisines: ['greek'] },
      body,
      { id: theirs.id, cuisines: ['thai'] },
    ]);
  });

  test('an id that another extract also uses is another venue; a new id at the old spot is not', async () => {
    await load([restaurant(1, north(0), 'First')]);
    await load([restaurant(1, north(400), 'Second'), restaurant(77, north(5), 'First')]);
    expect(await stored()).toMatchObject([{ name: 'First' }, { name: 'Second' }]);
  });

  test('two imports at once add each venue once', async () => {
    const extract = [restaurant(1, north(0), 'Once')];
    await Promise.all([load(extract), load(extract)]);
    expect(await stored()).toHaveLength(1);
  });
});

describe('what the tags say', () => {
  test.each([
    [{ amenity: 'fast_food' }, { kind: 'restaurant' }],
    [{ amenity: 'pub' }, { kind: 'restaurant' }],
    [{ amenity: 'bar', food: 'yes' }, { kind: 'restaurant' }],
    [
      { amenity: 'bar', cuisine: 'tapas' },
      { cuisines: ['spanish'], foods: ['tapas'] },
    ],
    [
      { amenity: '', shop: 'pastry' },
      { kind: 'cafe', cuisines: ['bakery'], cuisinesGuessed: true },
    ],
    [{ amenity: 'ice_cream' }, { kind: 'cafe', cuisines: ['dessert'], foods: ['ice cream'] }],
    [{ name: 'The Closed Door', end_date: '2999' }, { closedDown: false }],
    [{ name: 'Trattoria Zeno' }, { cuisines: ['italian'], cuisinesGuessed: true }],
    [
      { name: 'Trattoria Zeno', cuisine: 'greek' },
      { cuisines: ['greek'], cuisinesGuessed: false, cuisineGuess: ['italian'] },
    ],
    [{ name: 'Taberna Zeno' }, { cuisines: ['portuguese'] }],
    [{ name: 'Zenos Dönerladen' }, { cuisines: ['turkish'], foods: ['kebab'] }],
    [{ name: '回転寿司まる' }, { cuisines: ['japanese'], foods: ['sushi'] }],
    [{ name: 'French Fries Hut' }, { cuisines: [], cuisinesGuessed: false, foods: ['fries'] }],
    [
      { name: 'Ribeira', brand: "McDonald's", 'name:etymology': 'A river' },
      { cuisines: ['burger'], otherNames: ["McDonald's"] },
    ],
    [{ 'diet:vegan': 'only' }, { dietaryOnly: 'vegan', dietary: ['vegetarian', 'vegan'] }],
    [{ cuisine: 'vegan' }, { dietaryOnly: null, foods: [] }],
    [
      {
        opening_hours: 'Mo-Fr 12:00-15:00',
        'contact:phone': '+351 22 000 0000; +351 22 1',
        'contact:website': 'www.zeno.example',
        wheelchair: 'limited',
        outdoor_seating: 'terrace',
      },
      {
        hours: 'Mo-Fr 12:00-15:00',
        phone: '+351 22 000 0000',
        website: 'https://www.zeno.example',
        wheelchair: 'limited',
        outdoorSeating: true,
        factSources: { hours: 'osm', phone: 'osm' },
      },
    ],
    [
      { website: 'javascript:alert(1)', phone: 'ask inside', outdoor_seating: 'no' },
      { website: null, phone: null, outdoorSeating: false },
    ],
  ])('%j', async (tags, row) => {
    await load([restaurant(1, PORTO, 'Zeno', tags)]);
    expect(await stored()).toMatchObject([row]);
  });

  test('a venue without an address is near the closest one, if that is close', async () => {
    const door = (number) => ({ 'addr:street': 'Rua Nova', 'addr:housenumber': number });
    await load([
      restaurant(1, north(0), 'A', door('1')),
      restaurant(2, north(70), 'B'),
      restaurant(3, north(400), 'C'),
      node(4, north(100), door('9')),
    ]);
    expect((await stored()).map(({ nearAddress }) => nearAddress)).toEqual([
      null,
      'Rua Nova 9',
      null,
    ]);
    const { id } = await addVenue(ana, { name: 'D', ...PORTO, ...north(20), address: '' });
    const near = async () => (await ana.call(api.getVenue, { params: { id } })).nearAddress;
    expect(await near()).toBe('Rua Nova 1');
    await ana.call(api.editVenue, { params: { id }, body: north(120) });
    expect(await near()).toBe('Rua Nova 9');
  });
});

describe('a later extract', () => {
  const named = async (name) => (await stored()).find((venue) => venue.name === name);

  test('gives a venue of the first release its facts, and keeps it the same venue', async () => {
    const bare = restaurant(1, north(0), 'Sushi & Co');
    await load([bare]);
    const imported = { nameKey: 'sushico', ...north(0) };
    const unknown = { cuisines: [], cuisinesGuessed: false, cuisineGuess: [], foods: [] };
    await community.db
      .update(venues)
      .set({ ...unknown, nameKey: 'sushico', imported, factSources: {} });
    await community.db.insert(pendingUpgrades).values({ name: 'folding' });
    await finishUpgrades(community.services);
    const [{ id }] = await stored();

    await load([{ ...bare, tags: { ...bare.tags, opening_hours: '24/7' } }]);
    expect(await stored()).toMatchObject([
      { id, hours: '24/7', cuisines: ['japanese'], foods: ['sushi'], closedDown: false },
    ]);
  });

  test('closes what is disused, and makes another business on the same node a new venue', async () => {
    await load(await brought('first'));
    const open = ['Jorlinde', 'Lupinenglück', 'Mirabo', 'Norvex'];
    const closing = ['Kwispel', 'Trattoria Vellumo', 'Zum Quendelhof'];
    const names = (rows) => rows.map(({ name }) => name).sort();
    expect(names(await stored())).toEqual(
      [...open, ...closing, 'Beanwhistle', '月兎食堂', '星狐珈琲'].sort(),
    );
    expect((await named('月兎食堂')).otherNames).toEqual(['Tsukiusagi', 'Moon Hare Diner']);
    const trattoria = await named('Trattoria Vellumo');
    await addDish(ana, trattoria, 'Risotto');

    expect(await load(await brought('second'))).toMatch(/1 added, 1 updated, .* 3 closed down/);
    expect(await load(await brought('second'))).toMatch(/0 added, 0 updated, .* 0 closed down/);
    expect(names((await stored()).filter(({ closedDown }) => closedDown))).toEqual(closing);
    const page = ({ id }) => ana.call(api.getVenue, { params: { id } });
    expect(await page(trattoria)).toMatchObject({
      closedDown: true,
      dishes: [{ name: 'Risotto' }],
    });
    expect(await page(await named('Sushi Okanemo'))).toMatchObject({
      closedDown: false,
      dishes: [],
      cuisines: ['japanese'],
    });
    const suggested = await allPages(ana, api.forYou, { query: { cityId: trattoria.cityId } });
    expect(names(suggested)).toEqual([...open, 'Sushi Okanemo']);

    await load(await brought('first'));
    expect(names((await stored()).filter(({ closedDown }) => closedDown))).toEqual([
      'Sushi Okanemo',
    ]);
  });

  test.each([
    [{ name: 'Vellumo' }, [false]],
    [{ name: 'Osteria Velumo', old_name: 'Trattoria Vellumo' }, [false]],
    [{ name: 'Trattoria Velumo' }, [false]],
    [{ name: 'Trattoria Zorbi', cuisine: 'italian' }, [true, false]],
    [{ name: 'Vellumo Sushi', cuisine: 'sushi' }, [true, false]],
    [{ amenity: 'bank', name: 'Banco Zeno' }, [true]],
    [{ amenity: 'bar', name: 'Vellumo' }, [false]],
  ])('Trattoria Vellumo becomes %j, and closed down are %j', async (tags, closed) => {
    await load([restaurant(1, PORTO, 'Trattoria Vellumo', { cuisine: 'italian' })]);
    await load([restaurant(1, PORTO, null, tags)]);
    expect((await stored()).map(({ closedDown }) => closedDown)).toEqual(closed);
  });

  test("fills in a claimed venue, and never overrules its owner or a diner's word without cause", async () => {
    const extract = (tags) =>
      [1, 2].map((id) => restaurant(id, north(id * 99), `Pizzeria ${id}`, tags));
    await load(extract({ phone: '220000000' }));
    const [claimed, filled] = await stored();
    const set = ({ id }, values) =>
      community.db.update(venues).set(values).where(eq(venues.id, id));
    await set(claimed, { ownerId: ana.id, phone: null, factSources: { phone: 'owner' } });
    await set(filled, { hours: '24/7', factSources: { hours: 'diner', phone: 'osm' } });

    await load(extract({ website: 'https://zeno.example' }));
    const website = 'https://zeno.example';
    expect(await stored()).toMatchObject([{ website }, { website, hours: '24/7', phone: null }]);
    await load(extract({ phone: '221111111', opening_hours: 'Mo 10:00-12:00' }));
    expect(await stored()).toMatchObject([{ phone: null }, { hours: 'Mo 10:00-12:00' }]);
    await load(extract({ disused: 'yes' }));
    expect(await stored()).toMatchObject([{ closedDown: false }, { closedDown: true }]);
  });
});

describe('the forms of a file', () => {
  const elements = [1, 2, 3].map((id) => restaurant(id, north(id * 99), 'Packed and packed again'));
  const lz4 = (data) => {
    const packed = new Uint8Array(data.length * 2);
    const size = compressBlock(data, packed, 0, data.length, new Uint32Array(2 ** 16));
    // It gives nothing for bytes without a repeat.
    return size ? [6, packed.subarray(0, size)] : [1, data];
  };
  // A frame of one stored block, since Node 20 has no zstd encoder.
  const zstd = (data) => {
    const header = Buffer.from([0x28, 0xb5, 0x2f, 0xfd, 0xa0, 0, 0, 0, 0, 0, 0, 0]);
    header.writeUInt32LE(data.length, 5);
    header.writeUIntLE(data.length * 8 + 1, 9, 3);
    return [7, Buffer.concat([header, data])];
  };
  test.each([
    ['uncompressed', (data) => [1, data]],
    ['lz4', lz4],
    ['zstd', zstd],
  ])('%s blocks are read', async (_, pack) => {
    expect(await load(encodePbf(elements, undefined, pack))).toContain('3 added');
  });

  test('lzma is refused by name', async () => {
    await expect(load(encodePbf(elements, undefined, (data) => [4, data]))).rejects.toThrow(
      'packed with lzma',
    );
  });

  test('ways may carry their own positions', async () => {
    const points = [north(200), null, north(240)].map((at) => at && [at.lon, at.lat]);
    const cafe = { ...way(1, [11, 12, 13], { amenity: 'cafe', name: 'On a way' }), points };
    await load(encodePbf([cafe], ['OsmSchema-V0.6', 'LocationsOnWays']));
    expect(distanceMeters((await stored())[0], north(220))).toBe(0);
  });
});

describe('a bad file changes nothing', () => {
  const many = Array.from({ length: 9000 }, (_, id) =>
    restaurant(id + 1, north(id), `Venue ${id}`),
  );
  const whole = encodePbf(many);
  test.each([
    ['empty', Buffer.alloc(0), 'is not an OpenStreetMap extract'],
    ['XML', Buffer.from('<?xml version="1.0"?><osm></osm>'), 'is not an OpenStreetMap extract'],
    ['cut in its last block', whole.subarray(0, -10), 'is cut short'],
    ['cut after its header', encodePbf([]), 'is cut short'],
    ['damaged', Buffer.from(whole).fill(7, whole.length - 500, whole.length - 400), 'damaged'],
    ['a history', encodePbf(many.slice(0, 1), ['HistoricalInformation']), 'HistoricalInformation'],
  ])('%s', async (_, bytes, message) => {
    await expect(load(bytes)).rejects.toThrow(message);
    expect(await stored()).toEqual([]);
  });

  test('missing, or a folder', async () => {
    const folder = community.services.settings.dataDir;
    await expect(community.admin('import-osm', `${folder}/none.pbf`)).rejects.toThrow(
      'Cannot open',
    );
    await expect(community.admin('import-osm', folder)).rejects.toThrow('is not an OpenStreetMap');
  });
});

describe('geocoding', () => {
  const BRAGA = { lat: 41.55, lon: -8.42 };
  const NEW_YORK = { lat: 40.72, lon: -73.99 };
  const house = (id, position, street, number) =>
    node(id, position, { 'addr:street': street, 'addr:housenumber': number });
  const labels = async (q, hint = {}) => {
    const { items } = await ana.call(api.geocode, { query: { q, lat: hint.lat, lon: hint.lon } });
    return items.map(({ label }) => label);
  };
  beforeEach(() =>
    load([
      ...road(100, 'Rua de São João', [north(0), north(100)]),
      ...road(200, 'Rua de São João', [BRAGA, metersNorth(BRAGA, 100)]),
      ...road(300, 'Rua 31 de Janeiro', [north(500), north(600)]),
      ...road(400, '駅前通り', [north(700), north(800)]),
      house(1, north(10), 'Rua de São João', '21 A'),
      house(2, north(60), 'Rua de São João', '21'),
      house(3, north(90), 'Rua de São João', '30-34'),
      house(4, north(510), 'Rua 31 de Janeiro', '31'),
      house(5, north(590), 'Rua 31 de Janeiro', '5;7'),
      house(6, NEW_YORK, 'Bowery Road', '172'),
    ]),
  );

  test.each([
    ['sao joao 21', 'Rua de São João 21, Porto'],
    ['R. de SÃO JOÃO, 21a, 4050-030 Porto, Portugal', 'Rua de São João 21 A, Porto'],
    ['joao 34 porto', 'Rua de São João 30-34, Porto'],
    ['Rua de São João 999, Porto', 'Rua de São João 999, Porto'],
    ['Rua de São João, nº 21', 'Rua de São João 21, Porto'],
    ['Rua do São João n.º21 R/C, Porto', 'Rua de São João 21, Porto'],
    ['rua sao joao 21 porto portugal', 'Rua de São João 21, Porto'],
    ['Tasca Velha, Rua de São João 21, Oporto', 'Rua de São João 21, Porto'],
    ['Rua de São Jaoo 21', 'Rua de São João 21, Porto'],
    ['172 Bowerry Road', '172 Bowery Road, New York City'],
    ['Rua de São João, 4050 Porto', 'Rua de São João, Porto'],
    ['Rua de São João 21 Coimbra', 'Coimbra, Portugal'],
    ['Porto Portugal', 'Porto, Portugal'],
    ['portland me', 'Portland, ME, United States'],
    ['Rua de São Jo, Braga', 'Rua de São João, Braga'],
    ['31 de Janeiro', 'Rua 31 de Janeiro, Porto'],
    ['Rua 31 de Janeiro 7', 'Rua 31 de Janeiro 7, Porto'],
    ['Rua 31 de Janeiro 31', 'Rua 31 de Janeiro 31, Porto'],
    ['172 Bowery Rd', '172 Bowery Road, New York City'],
    ['通り', '駅前通り, Porto'],
    ['Porto', 'Porto, Portugal'],
    ['Rua de São João 21, Coimbra', 'Coimbra, Portugal'],
    ['Portland, ME', 'Portland, ME, United States'],
    ['brooklyn', 'Brooklyn, New York City, NY, United States'],
  ])('%s is %s', async (q, label) => {
    expect((await labels(q))[0]).toBe(label);
  });

  test('an unknown number is placed between its neighbours, as typed, and never as exact', async () => {
    const numbers = [
      ['101', 0],
      ['201', 400],
      ['150', 900],
      ['3/1', 500],
      ['14/3 к1', 550],
      ['17 к2', 600],
      ['17', 620],
      ['58-BS', 650],
    ];
    await load(
      numbers.map(([number, meters], id) => house(id + 1, north(meters), 'Rua das Flores', number)),
    );
    const find = async (q) => (await ana.call(api.geocode, { query: { q } })).items[0];
    const between = await find('Rua de Flores 151');
    expect(between).toMatchObject({ address: 'Rua das Flores 151', precision: 'estimated' });
    expect(distanceMeters(between, north(200))).toBeLessThan(2);
    for (const [number, meters] of numbers) {
      const found = await find(`Rua das Flores ${number}`);
      expect(found).toMatchObject({ address: `Rua das Flores ${number}`, precision: 'address' });
      expect(distanceMeters(found, north(meters))).toBe(0);
    }
    for (const number of ['3', '1', '14', '14/3', '17 к1', '58', '101 B', '31']) {
      const address = `Rua das Flores ${number}`;
      expect(await find(address)).toMatchObject({ address, precision: 'estimated' });
    }
    expect(await find('駅前通り 5')).toMatchObject({ address: '駅前通り 5', precision: 'street' });
    expect(await find('Travessa das Flores 101')).toBeUndefined();
  });

  test("a number's neighbours count however their street's name was spelled", async () => {
    await load([
      house(11, north(0), 'Rua de Santa Clara', '100'),
      house(12, north(200), 'Rua de Santa Clara', '200'),
      house(13, north(900), 'Rua Santa Clara', '900'),
    ]);
    const { items } = await ana.call(api.geocode, { query: { q: 'Rua Santa Clara 150' } });
    expect(distanceMeters(items[0], north(100))).toBeLessThan(2);
    expect(await labels('Rua Santa Clara 200')).toEqual(['Rua de Santa Clara 200, Porto']);
  });

  test('a street stored under the earlier folding is found, and gets no twin from an import', async () => {
    const { db, services } = community;
    const name = 'شارع الملك';
    const id = hash('sha256', `${PORTO.id} 822 -173 شارعالملك`).slice(0, 32);
    const spot = { lat: 41.14, lon: -8.61 };
    const terms = sql`'''شارع'':1A ''الملك'':1A'::tsvector`;
    await db.insert(streets).values({ id, cityId: PORTO.id, name, terms, ...spot });
    await db.insert(houseNumbers).values({ streetId: id, key: '٧٧', number: '٧٧', ...spot });
    await db.insert(pendingUpgrades).values({ name: 'folding' });
    await finishUpgrades(services);
    const { items } = await ana.call(api.geocode, { query: { q: 'شارع الملک 77' } });
    expect(items).toMatchObject([{ precision: 'address', ...spot }]);

    await load([house(11, spot, name, '٧٧')]);
    const [street, ...twins] = await db.select().from(streets).where(eq(streets.name, name));
    expect(twins).toEqual([]);
    expect(await db.$count(houseNumbers, eq(houseNumbers.streetId, street.id))).toBe(1);
  });

  test('an address is found in the ways that people write it', async () => {
    await load(await brought('first'));
    for (const [address, ...ways] of [
      ['10 West 4th Street', '10 W 4 St', '10 West Fourth Street', '10 W 4th St New York NY 10012'],
      [
        '10 West 41st Street',
        '10 w 41 st',
        '10 W 41st St Apt 4B',
        '10 W 41st St, rear door',
        '10 W 41st St unit B New York',
        '10 West 41st Street, Apt 4, New York, USA',
      ],
      ['3 Saint Orlo Place', '3 St. Orlo Pl'],
      ['8 Northwest Tarn Road', '8 NW Tarn Rd'],
      ['20-26 Quillon Avenue', '22 Quillon Ave', '20-26 Quillon Avenue'],
      [
        'Quendelstraße 5',
        'Quendel Str. 5',
        'Quendelstr.5',
        'quendelstrase 5',
        'Berlin, Quendelstraße 5',
      ],
      ['Quendelstraße 12a', 'Quendelstraße 12 A, 10178 Berlin'],
      ['Zwirbelner Straße 7', 'Zwirbelnerstr. 7', 'Zwirbelnerstraße 7 Berlin Deutschland'],
    ]) {
      for (const q of ways) {
        const { items } = await ana.call(api.geocode, { query: { q } });
        expect(
          items.filter(({ precision }) => precision === 'address'),
          q,
        ).toMatchObject([{ address }]);
        expect(items[0].address, q).toBe(address);
      }
    }
  });

  test('nearer results come first, streets and towns alike', async () => {
    const both = ['Rua de São João, Porto', 'Rua de São João, Braga'];
    expect(await labels('rua de sao joao', PORTO)).toEqual(both);
    expect(await labels('rua de sao joao', BRAGA)).toEqual(both.toReversed());
    const local = await community.diner();
    for (const [cityId, label] of [
      [PORTO.id, both[0]],
      ['2742032', both[1]],
    ]) {
      await local.call(api.saveHomeCity, { body: { cityId } });
      expect(
        (await local.call(api.geocode, { query: { q: 'rua de sao joao' } })).items[0].label,
      ).toBe(label);
    }
    expect((await labels('Cambridge', NEW_YORK))[0]).toMatch(/United States$/);
    expect((await labels('Cambridge', PORTO))[0]).toMatch(/United Kingdom$/);
  });

  test.each([
    '',
    ' ',
    '%',
    '_',
    "'",
    '"',
    '\\',
    "a' | b:* & !(",
    '🍜🍜',
    ',,,',
    '9'.repeat(100),
    'r '.repeat(50),
  ])('the query %j is only text', async (q) => {
    expect((await ana.send(api.geocode, { query: { q } })).status).toBe(200);
    expect((await ana.send(api.listCities, { query: { q } })).status).toBe(200);
  });

  test('a very long query is refused with the limit', async () => {
    const { status, body } = await ana.send(api.geocode, { query: { q: 'a'.repeat(5000) } });
    expect([status, body.error.message]).toEqual([422, 'Use at most 100 characters.']);
  });

  test('a position gives the door that it is at, and else its city', async () => {
    const at = (query) => ana.call(api.reverseGeocode, { query });
    expect(await at(north(55))).toMatchObject({ address: 'Rua de São João 21', cityId: PORTO.id });
    expect(await at(north(300))).toMatchObject({ address: '', city: 'Porto', country: 'PT' });
    expect((await at({ lat: -90, lon: 180 })).precision).toBe('town');
  });
});

describe('street tiles', () => {
  const roadNames = async () =>
    (await tileFeatures(community, PORTO, 'road')).map(({ properties }) => properties.name).sort();
  const covered = async (query) => (await ana.call(api.mapCoverage, { query })).streets;

  test('hold roads, and water that several ways enclose around an island', async () => {
    const corners = (id, from, size) =>
      [
        north(from),
        east(north(from), size / 1e5),
        east(north(from + size), size / 1e5),
        north(from + size),
      ].map((position, index) => node(id + index, east(position, from / 1e5)));
    const member = (ref, role) => ({ type: 'way', ref, role });
    await load([
      ...corners(1, 0, 100),
      ...corners(5, 30, 20),
      ...road(100, 'Rua Nova', [north(0), north(100)]),
      way(1, [1, 2, 3]),
      way(2, [1, 4, 3]),
      way(3, [5, 6, 7, 8, 5]),
      {
        type: 'relation',
        id: 1,
        tags: { natural: 'water' },
        members: [member(1, 'outer'), member(3, 'inner'), member(2, 'outer')],
      },
    ]);
    expect(await roadNames()).toEqual(['Rua Nova']);
    const [water] = await tileFeatures(community, PORTO, 'water');
    expect(water.loadGeometry().map((ring) => ring.length)).toEqual([5, 5]);
    expect([await covered(north(0)), await covered(north(-600))]).toEqual([true, false]);
    expect(await tileFeatures(community, north(9000), 'road')).toEqual([]);
  });

  test('two extracts that share a tile both show, and a repeat draws nothing twice', async () => {
    await load(road(100, 'West', [north(0), north(50)]));
    await load(road(200, 'East', [east(north(0), 0.004), east(north(50), 0.004)]));
    await load(road(100, 'West, renamed', [north(0), north(50)]));
    expect(await roadNames()).toEqual(['East', 'West, renamed']);
  });

  test('an address outside the map is not found, and glyphs come by range', async () => {
    const get = (path) => community.app.inject(`/v1/map/${path}`);
    for (const path of [
      'tiles/13/0/0',
      'tiles/14/16384/0',
      'tiles/14/a/0',
      'glyphs/Sans/package',
    ]) {
      expect((await get(path)).statusCode).toBe(404);
    }
    expect((await get('glyphs/Sans/0-255')).rawPayload.length).toBeGreaterThan(10_000);
    expect((await get('glyphs/Sans/19968-20223')).rawPayload).toHaveLength(0);
  });
});
