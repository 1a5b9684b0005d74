import { api, DISH_LIMITS } from '@food/core';
import { Paths } from 'expo-file-system';
import Constants from 'expo-constants';
import * as Network from 'expo-network';
import { pickedPhoto } from '../offline/support';
import { createPhone } from './phone';
import { startStandIn } from './server';

const SEED = 20_240_607;
const ACTIONS = 200;
const BATCH = 10;

function seeded(seed) {
  let state = seed;
  return (below) => (state = (state * 48_271) % 2_147_483_647) % below;
}

/** A real picture that takes any number of bytes: a decoder ignores what follows its end. */
function picture(padding = 0) {
  const png =
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
  const random = seeded(SEED);
  const tail = Buffer.from(Array.from({ length: padding }, () => random(256)));
  return Uint8Array.from(Buffer.concat([Buffer.from(png, 'base64'), tail]));
}

let standIn, phone, session, venues;
let dinerCount = 0;
const ask = (route, input) => standIn.call(route, input, session.token);
const pause = () => new Promise((resolve) => setTimeout(resolve, 5));

beforeAll(async () => {
  standIn = await startStandIn();
  Constants.expoConfig.extra.apiUrl = standIn.address;
}, 120_000);
afterAll(() => standIn.stop());

let cafeCount = 0;
function addCafe() {
  const place = { kind: 'cafe', address: 'Rua 1', city: 'Lisbon', country: 'PT' };
  const name = `Café ${++cafeCount}`;
  const body = { ...place, name, cuisines: ['coffee'], dietary: [] };
  return ask(api.createVenue, { body });
}

beforeEach(async () => {
  const handle = `diner_${++dinerCount}`;
  const account = { handle, displayName: 'Ana', email: `${handle}@example.com`, timeZone: 'UTC' };
  session = await standIn.call(api.signUp, { body: { ...account, password: 'a long secret' } });
  venues = [await addCafe(), await addCafe(), await addCafe()];
  phone = createPhone();
  await phone.start();
  await phone.app.startSession(session);
  Network.setConnected(false);
});
afterEach(async () => {
  phone.kill();
  await standIn.switchOff();
});

async function queuePost(caption, pictures = [picture()]) {
  const keep = (bytes) => phone.app.keepPhoto(session.user.id, pickedPhoto(bytes).uri);
  const draft = { key: 'post', value: { caption }, photos: await Promise.all(pictures.map(keep)) };
  const input = { body: { venueId: venues[0].id, caption, photoPaths: draft.photos } };
  return phone.app.enqueue(api.createPost, input, { title: 'Café' }, draft);
}

/** Reconnects, and keeps reopening the app and bringing it to the front until nothing waits. */
async function sendAll() {
  Network.setConnected(true);
  while (!phone.app || phone.app.useUnsent.getState().queue.some((item) => !item.refusal)) {
    if (phone.app) phone.app.sendQueue();
    else await phone.start();
    await pause();
  }
  expect(phone.app.useUnsent.getState()).toMatchObject({ queue: [] });
  expect(phone.app.useUnsent.getState().drafts).toEqual({});
}

async function everything(route, params) {
  const items = [];
  let cursor = '';
  do {
    const page = await ask(route, { params, query: { limit: 50, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

const myPosts = () => everything(api.userPosts, { handle: session.user.handle });

function recordChunks(intervene = () => undefined) {
  const chunks = [];
  phone.onSend = ({ method, url, headers }, bytes) => {
    if (method !== 'PATCH') return undefined;
    chunks.push({ url, offset: Number(headers['Upload-Offset']), bytes });
    return intervene(chunks.length);
  };
  return chunks;
}

test('a publish whose answer is lost is sent again, and makes one post and +10 once', async () => {
  await standIn.switchOn({ route: 'POST /posts', effect: 'lose-answer', times: 2 });
  await queuePost('Lunch');
  await sendAll();
  expect(await myPosts()).toHaveLength(1);
  expect((await ask(api.getMe)).points).toBe(10);
});

test('a queued post uploads after the system has cleared the cache folder', async () => {
  await queuePost('Lunch');
  phone.kill();
  Paths.cache.list().forEach((file) => file.delete());
  await sendAll();
  const [post] = await myPosts();
  expect((await standIn.download(post.photoPaths[0])).length).toBeGreaterThan(0);
});

test.each([
  ['the connection drops inside a chunk', () => 100_000],
  ['the app is killed between chunks', () => phone.kill()],
])("when %s, the upload resumes at the server's offset", async (_, interrupt) => {
  const original = picture(1_200_000);
  const chunks = recordChunks((count) => (count === 2 ? interrupt() : undefined));
  await queuePost('Lunch', [original]);
  await sendAll();

  expect(new Set(chunks.map(({ url }) => url)).size).toBe(1);
  expect(chunks[2].offset).toBeGreaterThanOrEqual(chunks[1].offset);
  const arrived = Buffer.alloc(original.length);
  for (const { offset, bytes } of chunks) bytes.copy(arrived, offset);
  expect(arrived.equals(Buffer.from(original))).toBe(true);
  expect(await myPosts()).toHaveLength(1);
});

test('a document that was cut off inside a chunk arrives byte for byte', async () => {
  const original = Buffer.concat([
    Buffer.from('%PDF-1.7\n'),
    picture(1_200_000),
    Buffer.from('\n%%EOF\n'),
  ]);
  recordChunks((count) => (count === 2 ? 100_000 : undefined));
  Network.setConnected(true);
  const path = await phone.app.uploadFile(pickedPhoto(Uint8Array.from(original)), 'proof');
  expect((await standIn.download(path, session.token)).equals(original)).toBe(true);
});

test('an upload that has expired starts again', async () => {
  await standIn.switchOn({ route: 'HEAD /uploads/:id', effect: 'refuse', status: 404 });
  const chunks = recordChunks((count) => (count === 2 ? phone.kill() : undefined));
  await queuePost('Lunch', [picture(600_000)]);
  await sendAll();
  expect(chunks[2].offset).toBe(0);
  expect(chunks[2].url).not.toBe(chunks[0].url);
  expect(await myPosts()).toHaveLength(1);
});

test('photos that the server has cleared meanwhile are uploaded again', async () => {
  await queuePost('Lunch');
  const [{ id, photos }] = phone.app.useUnsent.getState().queue;
  const cleared = photos.map((photo) => ({ ...photo, mediaPath: 'cleared' }));
  await phone.app.changeItem(session.user.id, id, () => ({ photos: cleared }));
  await sendAll();
  expect(await myPosts()).toHaveLength(1);
});

test(`${ACTIONS} queued actions pass through faults and restarts, and each takes effect once`, async () => {
  const random = seeded(SEED);
  const pick = (choices) => choices[random(choices.length)];
  const effects = [
    { effect: 'drop' },
    { effect: 'lose-answer' },
    { effect: 'lose-answer' },
    { effect: 'delay', ms: 20 },
    { effect: 'refuse', status: 503 },
    { effect: 'refuse', status: 429, retryAfter: 0 },
  ];
  const upload = ['POST /uploads', 'PATCH /uploads/:id', 'POST /media', 'POST /posts'];
  const [captions, reviewed, stars] = [[], new Map(), new Map()];

  let kitchen;
  const actions = {
    async post(text) {
      captions.push(text);
      await queuePost(text);
      return pick(upload);
    },
    async review(text) {
      if (reviewed.size % DISH_LIMITS.dailyPerVenue === 0) kitchen = await addCafe();
      const dish = await ask(api.addDish, { params: { id: kitchen.id }, body: { name: text } });
      reviewed.set(dish.id, text);
      const input = { params: { id: dish.id }, body: { stars: 4, text } };
      await phone.app.publish(api.reviewDish, input, { title: text });
      return 'PUT /dishes/:id/review';
    },
    async rating(text) {
      const input = { params: { id: pick(venues).id }, body: { stars: 1 + random(5) } };
      stars.set(input.params.id, input.body.stars);
      await phone.app.publish(api.rateVenue, input, { title: text });
      return 'PUT /venues/:id/rating';
    },
  };

  let kills = 0;
  for (let done = 0; done < ACTIONS; done += BATCH) {
    Network.setConnected(false);
    for (let n = done; n < done + BATCH; n++) {
      const route = await pick(Object.values(actions))(`This is action number ${n}`);
      if (random(2)) await standIn.switchOn({ route, times: 1, ...pick(effects) });
    }
    const fatalSteps = [random(15), 15 + random(20)];
    let step = 0;
    const maybeKill = () => void (fatalSteps.includes(step++) && ++kills && phone.kill());
    Object.assign(phone, { onSave: maybeKill, onSend: maybeKill });
    await sendAll();
    fatalSteps.length = 0;
  }

  expect(kills).toBeGreaterThan(30);
  expect((await myPosts()).map(({ caption }) => caption).reverse()).toEqual(captions);
  for (const [id, text] of reviewed) {
    expect(await everything(api.dishReviews, { id })).toMatchObject([{ text, edited: false }]);
  }
  for (const [id, avgRating] of stars) {
    expect(await ask(api.getVenue, { params: { id } })).toMatchObject({
      avgRating,
      ratingCount: 1,
    });
  }
  const earning = captions.length + reviewed.size + stars.size;
  expect(await everything(api.pointEvents)).toHaveLength(earning);
}, 240_000);
