import { api, STATISTICS_DAYS, type Cuisine, type DietaryFlag } from '@food/core';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { venues } from '../../../server/src/platform/db/schema';
import type { Services } from '../../../server/src/platform/services';
import { claim, courtDiners, lookIn, raiseReports, takeOver } from './business';
import { seededDice } from './dice';
import { madeUpFacts } from './facts';
import { keepLists } from './lists';
import { gatherCast } from './members';
import { MENU_CUISINES, VENUE_NAMES } from './menus';
import { openPictures } from './pictures';
import type { Place, Stage } from './stage';
import { doorNear, drawStreets } from './streets';
import { isVisited, picturesAt, visit } from './visits';

const LISBON = { lat: 38.716, lon: -9.142, city: 'Lisbon', country: 'PT' };
const CAFES: Cuisine[] = ['coffee', 'bakery'];
const DIETS: DietaryFlag[][] = [
  [],
  ['vegetarian'],
  ['vegan', 'gluten-free'],
  ['halal', 'nut-free'],
];
/** Before any visit. */
const FIRST_DAY = 60;

async function addPlaces({ services, cast, dice }: Stage): Promise<Place[]> {
  const places: Place[] = [];
  for (const cuisine of MENU_CUISINES) {
    for (const [order, name] of VENUE_NAMES[cuisine].entries()) {
      const kind = CAFES.includes(cuisine) ? 'cafe' : 'restaurant';
      const door = doorNear({
        lat: LISBON.lat + dice.fraction() * 0.025,
        lon: LISBON.lon + (dice.fraction() - 0.5) * 0.03,
      });
      const facts = madeUpFacts(kind, dice.below(7) * 9 + dice.below(90));
      const { id, cityId } = await cast.diner.call(api.createVenue, {
        body: {
          ...LISBON,
          name,
          kind,
          ...door,
          cuisines: [cuisine],
          dietary: dice.pick(DIETS),
        },
      });
      await services.db
        .update(venues)
        .set({ ...facts, sample: true })
        .where(eq(venues.id, id));
      places.push({ id, cityId, cuisine, order, owned: name === VENUE_NAMES.chinese[0] });
    }
  }
  return places;
}

async function befriend({ cast }: Stage): Promise<void> {
  const { everyone, diner, owner, moderator, regular } = cast;
  for (const member of everyone) {
    const followed = new Set([...cast.some(2, member), regular]);
    if (member === regular) for (const other of [diner, owner, moderator]) followed.add(other);
    followed.delete(member);
    for (const { handle } of followed) await member.call(api.follow, { params: { handle } });
  }
}

/**
 * Writes the sample through the real routes, and resolves to the sign-ins to print. It visits one
 * place a day, so that points gather under the daily cap; `goBack` sets the clock that many days ago.
 */
export async function tellStory(
  app: FastifyInstance,
  services: Services,
  goBack: (days: number) => void,
): Promise<string[]> {
  const dice = seededDice(1);
  const pictures = await openPictures();
  goBack(FIRST_DAY);
  const cast = await gatherCast(app, services.db, dice);
  const stage = { services, cast, dice, pictures };
  await drawStreets(services.db);
  const places = await addPlaces(stage);
  const owned = places.find((place) => place.owned);
  // The busiest places come last, so that they are the ones that trend.
  const others = places.filter((place) => isVisited(place) && place !== owned);
  others.sort((one, other) => other.order - one.order);
  const [quiet, disputed] = [others[0], others.at(-1)];
  if (!owned || !quiet || !disputed) throw new Error('The sample needs more places');
  for (const member of [cast.diner, cast.owner, cast.moderator]) {
    await member.call(api.saveHomeCity, { body: { cityId: owned.cityId } });
  }
  await takeOver(stage, owned);

  const tour = [...others, owned];
  for (const [day, place] of tour.entries()) {
    // The next days' pictures are drawn meanwhile. A failure shows when one is used.
    void Promise.allSettled(
      tour
        .slice(day, day + 3)
        .flatMap(picturesAt)
        .map(pictures),
    );
    goBack(tour.length - day - 0.8);
    await visit(stage, place);
    if (tour.length - day <= STATISTICS_DAYS) await lookIn(stage, owned);
  }

  goBack(0.05);
  await befriend(stage);
  await courtDiners(stage, owned);
  await keepLists(stage, places, owned.cityId);
  await claim(stage, cast.regular, quiet);
  await raiseReports(stage, disputed);
  return [cast.diner, cast.owner, cast.moderator].map(({ signIn }) => signIn);
}
