import { EXCLUDED_BY, type Ingredient } from '@food/core';
import { hitsIn, spelling, type Hit, type Role } from './lexicon';

/** What a name's words say. `denied` is what they say that the whole dish is made without. */
export interface Reading {
  found: Set<Ingredient>;
  denied: Set<Ingredient>;
}

/** A stretch of a name that speaks of one thing: "vegan burger", then "with bacon". */
interface Part {
  name: string;
  hits: Hit[];
  start: number;
  end: number;
}

const FLESH = EXCLUDED_BY.vegetarian;
const HOLDING: readonly Role[] = ['ingredients', 'foods', 'forms'];
const BREAKS = /[,;:()[\]|、，（）【】]|\s[-–—]\s/u;
const JOINING_SIGNS = /[&+/＆＋／]/gu;

/** True for a claim or a denial with no other word, such as "vegan" or "no egg". */
function namesNoFood(part: Part): boolean {
  const remarks = part.hits.filter((hit) => !HOLDING.includes(hit.role) || isDenied(part, hit));
  for (let place = part.start; place < part.end; place += 1) {
    const covered = remarks.some(({ start, end }) => start <= place && place < end);
    if (!covered && part.name[place] !== ' ') return false;
  }
  return true;
}

/** A part is `general` where it leads the name with a food, or stands aside: "(vegan)". */
function partsOf(written: string): (Part & { general: boolean })[] {
  const pieces = written.replace(JOINING_SIGNS, ' and ').split(BREAKS);
  return pieces.flatMap((piece, order) => {
    const name = spelling(piece);
    const hits = hitsIn(name);
    const aside = namesNoFood({ name, hits, start: 0, end: name.length });
    const joiners = hits.filter(({ role }) => role === 'joiners');
    return [0, ...joiners.map(({ end }) => end)].map((start, at) => {
      const end = joiners[at]?.start ?? name.length;
      const part = {
        name,
        start,
        end,
        hits: hits.filter((hit) => hit.start >= start && hit.end <= end),
      };
      return { ...part, general: aside || (order === 0 && at === 0 && !namesNoFood(part)) };
    });
  });
}

/** Whether nothing but a space, or one joining letter of a compound, stands between the two. */
function follows({ name }: Part, first: Hit, second: Hit): boolean {
  return first.end <= second.start && /^[sn]? ?$/.test(name.slice(first.end, second.start));
}

function isDenied(part: Part, hit: Hit): boolean {
  return part.hits.some(
    (other) =>
      (other.role === 'without' && follows(part, other, hit)) ||
      (other.role === 'free' && follows(part, hit, other)),
  );
}

/** What a form is not made of, since a base stands before it, or after it and a linker. */
function replacedIn(part: Part, form: Hit): Ingredient[] {
  const linkers = part.hits.filter((hit) => hit.role === 'linkers' && follows(part, form, hit));
  return part.hits
    .filter((hit) => follows(part, hit, form) || linkers.some((link) => follows(part, link, hit)))
    .flatMap(({ role, ingredients }) => {
      if (role === 'bases')
        return ingredients.includes('meat') ? [...ingredients, ...FLESH] : ingredients;
      return role === 'ingredients' && ingredients.some((each) => FLESH.includes(each))
        ? FLESH
        : [];
    });
}

/** What the part rules out of every word, and what it rules out of those that only imply it. */
function denialsOf(part: Part): { always: Ingredient[]; implied: Ingredient[] } {
  const always = part.hits.flatMap(({ role }) =>
    role === 'vegan' || role === 'vegetarian' ? EXCLUDED_BY[role] : [],
  );
  const implied = part.hits.flatMap((hit) => {
    const denied = hit.role !== 'foods' && HOLDING.includes(hit.role) && isDenied(part, hit);
    if (!denied && hit.role !== 'lacks') return [];
    // Without its bacon, a burger is still meat.
    if (hit.ingredients.includes('pork')) return ['pork'] as const;
    return hit.ingredients.includes('meat')
      ? [...hit.ingredients, 'pork' as const]
      : hit.ingredients;
  });
  return { always, implied };
}

/**
 * Reads a dish's name word by word. A claim holds for its own part, so "chicken with vegan mayo"
 * has meat. One that leads the name, or stands aside, holds for all of it.
 */
export function readName(name: string): Reading {
  const parts = partsOf(name).map((part) => ({ ...part, ...denialsOf(part) }));
  const general = parts.filter((part) => part.general);
  const always = general.flatMap((part) => part.always);
  const implied = general.flatMap((part) => part.implied);
  const found = new Set<Ingredient>();
  for (const part of parts) {
    for (const hit of part.hits) {
      if (!HOLDING.includes(hit.role) || isDenied(part, hit)) continue;
      const absent = [...always, ...part.always];
      if (hit.role !== 'ingredients') absent.push(...implied, ...part.implied);
      if (hit.role === 'forms') absent.push(...replacedIn(part, hit));
      for (const each of hit.ingredients) if (!absent.includes(each)) found.add(each);
    }
  }
  return { found, denied: new Set([...always, ...implied]) };
}
