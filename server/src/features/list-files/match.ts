import { distanceMeters, isWithin, NEARBY_METERS, type Position } from '@food/core';
import type { IndexedVenue } from '../../domain/ranking';
import { likeness, LIKENESS, nameOf, type Likeness, type Name } from './likeness';
import type { BroughtPlace } from './place';
import type { Surroundings } from './surroundings';

type City = IndexedVenue['city'];

/** How far two maps may put one place apart. Names that differ must agree on the door. */
const SAME_PLACE_METERS = 150;
const SAME_DOOR_METERS = 30;
const MOST_CANDIDATES = 8;
/** Before the slogan or the branch in "Conga - Casa das Bifanas". */
const HEAD = /^(.+?)(?:\s[-–—|·/]\s|\s?[(,:|])/u;

export interface Candidate {
  venue: IndexedVenue;
  likeness: Likeness;
  meters: number | null;
}

export interface Matched {
  place: BroughtPlace;
  sure: Candidate | null;
  candidates: Candidate[];
}

/** The visible venues with a like name, the likeliest first. */
function weigh(
  surroundings: Surroundings,
  venues: readonly IndexedVenue[],
  [name, head]: [Name, Name?],
  position: Position | null,
): Candidate[] {
  const found: Candidate[] = [];
  for (const venue of new Set(venues)) {
    if (venue.hidden) continue;
    let best: number = LIKENESS.none;
    for (const own of surroundings.namesOf(venue)) {
      const byHead = head ? likeness(head, own, venue.city.words) : LIKENESS.none;
      const most = position ? LIKENESS.alike : LIKENESS.nearly;
      best = Math.max(best, likeness(name, own, venue.city.words), Math.min(byHead, most));
    }
    if (best === LIKENESS.none) continue;
    const meters = position && venue.pin && distanceMeters(position, venue.pin);
    found.push({ venue, likeness: best as Likeness, meters });
  }
  const far = NEARBY_METERS * 2;
  const isNear = ({ meters }: Candidate): number => Number((meters ?? far) <= SAME_PLACE_METERS);
  return found.sort(
    (one, other) =>
      isNear(other) - isNear(one) ||
      Number(one.venue.closedDown) - Number(other.venue.closedDown) ||
      other.likeness - one.likeness ||
      (one.meters ?? far) - (other.meters ?? far) ||
      (one.venue.id < other.venue.id ? -1 : 1),
  );
}

/** Of two branches on one square, the position must clearly point at one. */
function sureByPosition(candidates: Candidate[]): Candidate | null {
  const [first, ...rivals] = candidates.filter(
    ({ likeness: like, meters }) =>
      like >= LIKENESS.nearly &&
      (meters ?? Infinity) <= (like >= LIKENESS.alike ? SAME_PLACE_METERS : SAME_DOOR_METERS),
  );
  if (!first) return null;
  const meters = first.meters ?? Infinity;
  const outdone = (rival: Candidate): boolean => {
    const further = (rival.meters ?? Infinity) - meters;
    if (rival.venue.closedDown && !first.venue.closedDown) return true;
    if (rival.likeness < first.likeness) return further >= 0 || meters <= SAME_DOOR_METERS;
    return meters <= SAME_DOOR_METERS && further >= Math.max(meters, SAME_DOOR_METERS / 2);
  };
  return rivals.every(outdone) ? first : null;
}

/** The one open place of that name. "Café" alone names none. */
function sureByName(candidates: Candidate[], name: Name): Candidate | null {
  const [first, second] = candidates.filter(({ venue }) => !venue.closedDown);
  if (!first || first.likeness < LIKENESS.alike || name.core === '') return null;
  if (first.likeness === LIKENESS.same) return second?.likeness === LIKENESS.same ? null : first;
  return second && second.likeness >= LIKENESS.nearly ? null : first;
}

/** The city that an entry names, or else the hint. None if it seems to name some other town. */
function cityOf(surroundings: Surroundings, place: BroughtPlace, hint: City | null): City | null {
  const parts = (place.city || place.address)
    .split(',')
    .map((part) => part.replace(/\S*\d\S*/g, '').trim())
    .filter(Boolean);
  const named = parts.flatMap((part) => surroundings.citiesCalled(part));
  if (hint && named.includes(hint)) return hint;
  if (named.length > 0) return named.length === 1 ? (named[0] ?? null) : null;
  return place.city === '' && parts.length < 2 ? hint : null;
}

function matchAs(surroundings: Surroundings, place: BroughtPlace, hint: City | null): Matched {
  const { position } = place;
  const name = nameOf(place.name);
  const head = HEAD.exec(place.name)?.[1];
  const names: [Name, Name?] = [name, head ? nameOf(head) : undefined];
  const namesakes = surroundings.called(place.name);
  const answer = (sure: Candidate | null, candidates: Candidate[]): Matched => ({
    place,
    sure,
    candidates: sure ? [] : candidates.slice(0, MOST_CANDIDATES),
  });

  if (position) {
    const inReach = namesakes.filter(({ pin, city }) =>
      isWithin(position, pin ?? city.centre, NEARBY_METERS),
    );
    const near = weigh(
      surroundings,
      [...surroundings.around(position), ...inReach],
      names,
      position,
    );
    return answer(sureByPosition(near), near);
  }
  const city = cityOf(surroundings, place, hint);
  const inCity = city
    ? [...namesakes.filter((venue) => venue.city === city), ...surroundings.resembling(name, city)]
    : [];
  const local = weigh(surroundings, inCity, names, null);
  const sure = sureByName(local, name);
  if (sure || local.length >= MOST_CANDIDATES) return answer(sure, local);
  const elsewhere = namesakes.filter((venue) => venue.city !== city);
  return answer(null, [...local, ...weigh(surroundings, elsewhere, [name], null)]);
}

/** A wrong match is worse than none, so whatever leaves a doubt is only a candidate. */
export function matchPlace(
  surroundings: Surroundings,
  place: BroughtPlace,
  hint: City | null,
): Matched {
  const { other } = place;
  // After a comma or a dash may come the town: "Conga, Porto".
  const withTown = (reading: BroughtPlace): BroughtPlace =>
    other && surroundings.citiesCalled(reading.note).length > 0
      ? { ...reading, city: reading.note }
      : reading;
  const first = matchAs(surroundings, withTown(place), hint);
  if (!other) return first;
  const second = matchAs(surroundings, withTown({ ...place, ...other }), hint);
  const [longer, shorter] =
    other.name.length > place.name.length ? [second, first] : [first, second];
  if (longer.sure?.likeness === LIKENESS.same) return longer;
  if (shorter.sure) return shorter;
  return first.sure || first.candidates.length > 0
    ? first
    : { ...first, candidates: second.candidates };
}
