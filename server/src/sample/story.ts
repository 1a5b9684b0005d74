import { api, closeness, DIMENSIONS, fromValues, type Cuisine, type DietaryFlag } from '@food/core';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { newSecret } from '../auth/sessions';
import { users, venues } from '../db/schema';
import { localClient, type LocalClient } from '../http/local-client';
import { saveMedia } from '../media/files';
import { renderPhoto, type RenderedPhoto } from '../media/render';
import { contextOf, type Services } from '../services';
import { seededDice, tastedAs } from './dice';
import { MENUS, STREETS, VENUE_NAMES, type MenuCuisine, type MenuLine } from './menus';
import { openIllustrator } from './pictures';
import * as voices from './voices';

interface Member extends voices.Persona, LocalClient {
  id: string;
  signIn: string;
}

const LISBON = { lat: 38.716, lon: -9.142, city: 'Lisbon', country: 'PT' };
const CUISINES = Object.keys(MENUS) as MenuCuisine[];
const CAFES: Cuisine[] = ['coffee', 'bakery'];
const DIETS: DietaryFlag[][] = [
  [],
  ['vegetarian'],
  ['vegan', 'gluten-free'],
  ['halal', 'nut-free'],
];
/** Enough for a match, one short of it, and none. */
const TASTERS = [4, 3, 2, 0];

const valuesOf = (digits: string): number[] => Array.from(digits, Number);

/** Writes the sample through the real routes, and resolves to its members' sign-ins. */
export async function tellStory(
  app: FastifyInstance,
  services: Services,
  passTime: () => void,
): Promise<string[]> {
  const { db } = services;
  const dice = seededDice(1);
  const illustrate = await openIllustrator();
  const rendered = new Map<string, RenderedPhoto>();

  async function join(persona: voices.Persona): Promise<Member> {
    const { handle, name: displayName, bio } = persona;
    const [email, password] = [`${handle}@example.com`, newSecret().slice(0, 14)];
    const body = { handle, displayName, email, password, timeZone: 'Europe/Lisbon' };
    const { token, user } = await localClient(app).call(api.signUp, { body });
    await db.update(users).set({ sample: true }).where(eq(users.id, user.id));
    const client = localClient(app, token);
    const cuisines = [dice.pick(CUISINES), dice.pick(CUISINES), 'chinese' as const];
    await client.call(api.saveTaste, {
      body: { ...fromValues(valuesOf(persona.taste)), cuisines },
    });
    await client.call(api.changeProfile, { body: { bio } });
    return { ...persona, ...client, id: user.id, signIn: `${email}  ${password}` };
  }

  const members: Member[] = [];
  for (const persona of voices.personas) members.push(await join(persona));
  const [diner, owner, moderator] = members;
  if (!diner || !owner || !moderator) throw new Error('The sample needs three members');
  const crowd = members.flatMap((member) => Array<Member>(member.appetite).fill(member));

  async function serveDish(venueId: string, line: MenuLine, tasterCount: number): Promise<void> {
    const [name, picture, digits] = line;
    const host = dice.pick(crowd);
    const dish = await host.call(api.addDish, { params: { id: venueId }, body: { name } });
    const values = valuesOf(digits);
    const strongest = DIMENSIONS[values.indexOf(Math.max(...values))] ?? 'savory';
    const tasters = new Set<Member>();
    while (tasters.size < tasterCount) tasters.add(dice.pick(crowd));
    for (const taster of tasters) {
      const liking = closeness(valuesOf(taster.taste), values, 1);
      const stars = Math.max(1, Math.min(5, Math.round((liking - 25) / 14 + dice.fraction())));
      const sentences = [
        voices.VERDICTS[stars - 1] ?? [],
        voices.REMARKS[strongest],
        voices.ASIDES,
      ];
      const text = sentences.map((choices) => dice.pick(choices)).join(' ');
      const body = { stars, text, tasteTags: fromValues(tastedAs(dice, values)) };
      await taster.call(api.reviewDish, { params: { id: dish.id }, body });
    }
    if (tasterCount < 3) return;
    const photo = rendered.get(picture) ?? (await renderPhoto(await illustrate(picture)));
    rendered.set(picture, photo);
    const photoPaths = [await saveMedia(contextOf(services), host.id, photo)];
    const caption = dice.pick(voices.CAPTIONS);
    const post = await host.call(api.createPost, {
      body: { venueId, dishId: dish.id, caption, photoPaths },
    });
    const body = { text: dice.pick(voices.COMMENTS) };
    await dice.pick(crowd).call(api.addComment, { params: { id: post.id }, body });
  }

  const places = CUISINES.flatMap((cuisine) =>
    VENUE_NAMES[cuisine].map((name, order) => ({ name, cuisine, order })),
  ).sort((one, other) => other.order - one.order);
  for (const { name, cuisine, order } of places) {
    passTime();
    const venue = await diner.call(api.createVenue, {
      body: {
        ...LISBON,
        name,
        kind: CAFES.includes(cuisine) ? 'cafe' : 'restaurant',
        lat: LISBON.lat + dice.fraction() * 0.025,
        lon: LISBON.lon + (dice.fraction() - 0.5) * 0.03,
        address: `${dice.pick(STREETS)} ${1 + dice.below(90)}`,
        cuisines: [cuisine],
        dietary: dice.pick(DIETS),
      },
    });
    const ownerId = name === VENUE_NAMES.chinese[0] ? owner.id : null;
    await db.update(venues).set({ sample: true, ownerId }).where(eq(venues.id, venue.id));
    // The later names of a cuisine stay untasted, and so show an estimate.
    if (order > 3) continue;
    const menu: MenuLine[] = MENUS[cuisine];
    const lines = [...menu.slice(order), ...menu.slice(0, order)];
    for (const [place, line] of lines.entries()) {
      await serveDish(venue.id, line, TASTERS[order < 2 ? place : place * 2] ?? 0);
    }
    for (const fan of new Set([dice.pick(crowd), dice.pick(crowd)])) {
      await fan.call(api.rateVenue, {
        params: { id: venue.id },
        body: { stars: 4 + dice.below(2) },
      });
      const body = { note: dice.pick(voices.NOTES) };
      await fan.call(api.recommend, { params: { venueId: venue.id }, body });
    }
    if (ownerId) {
      for (const member of members) {
        await member.call(api.saveHomeCity, { body: { cityId: venue.cityId } });
      }
    }
  }

  for (const member of members) {
    for (const other of new Set([dice.pick(crowd), dice.pick(crowd), dice.pick(members)])) {
      if (other !== member) await member.call(api.follow, { params: { handle: other.handle } });
    }
  }
  await db.update(users).set({ role: 'owner' }).where(eq(users.id, owner.id));
  await db.update(users).set({ role: 'moderator' }).where(eq(users.id, moderator.id));
  return [diner, owner, moderator].map(({ signIn }) => signIn);
}
