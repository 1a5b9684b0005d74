import { api, nameKey, venueDietary, type MenuEntry, type MenuEntryBody } from '@food/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { inheritDishCase } from '../../domain/moderation/republishing';
import { hasSlur } from '../../domain/moderation/slurs';
import { write, type Writing } from '../../http/endpoint';
import { conflict, invalid } from '../../http/refusal';
import { lockRows } from '../../platform/db/locks';
import { dishes, reportCases, venues } from '../../platform/db/schema';
import { changesTo, ownMenu, refuseOverfull, type ListedDish } from './listed';

interface Saved {
  entry: MenuEntry;
  key: string;
  dish: ListedDish | undefined;
}

function savedAs(given: MenuEntryBody, listed: Map<string, ListedDish>): Saved {
  const key = nameKey(given.name);
  const dish = listed.get(key);
  if (dish?.held) {
    throw conflict('dish_hidden', `${given.name} is hidden until a moderator looks at it.`);
  }
  const old = dish?.status === 'visible' ? dish : undefined;
  const { section = old?.section, description = old?.description, price = old?.price } = given;
  if ([!old && given.name, section, description].some((text) => text && hasSlur(text))) {
    throw invalid({ dishes: `${given.name} has a word that reads as a slur. Reword it.` });
  }
  const entry = {
    name: old?.name ?? given.name,
    section: section || null,
    description: description || null,
    price: price ?? null,
    dietary: venueDietary(given.dietary ?? old?.dietary ?? []),
  };
  return { entry, key, dish };
}

/** The places that these dishes hold, then new ones: so a part of a menu leaves the rest in order. */
function positionsFor(saved: Saved[], listed: Map<string, ListedDish>): number[] {
  const held = saved.flatMap(({ dish }) => dish?.menuPosition ?? []).sort((a, b) => a - b);
  const last = Math.max(0, ...[...listed.values()].map(({ menuPosition }) => menuPosition ?? 0));
  return saved.map((_, at) => held[at] ?? last + 1 + at - held.length);
}

/** A menu brings back no dish that a moderator removed, and sheds no open case. */
async function inheritCases(
  writing: Writing,
  venueId: string,
  added: { id: string; name: string }[],
): Promise<void> {
  const ofDishes = and(eq(reportCases.venueId, venueId), eq(reportCases.targetType, 'dish'));
  if (added.length === 0 || (await writing.db.$count(reportCases, ofDishes)) === 0) return;
  const venue = { id: venueId, ownerId: writing.viewer.id };
  for (const dish of added) await inheritDishCase(writing, venue, dish);
}

export const saveMenu = write(api.saveMenu, async (writing, { params, body }) => {
  const { db, viewer, now } = writing;
  await lockRows(db, venues, [params.id]);
  const { listed } = await ownMenu(writing, params.id);
  const saved = body.dishes.map((given) => savedAs(given, listed));
  const byKey = new Map(saved.map((each) => [each.key, each]));
  const twice = saved.find((each) => byKey.get(each.key) !== each);
  if (twice) throw invalid({ dishes: `${twice.entry.name} is in this menu twice.` });
  const changes = saved.map(({ dish, entry }) => changesTo(dish, entry));
  const added = changes.filter((changed) => changed === null).length;
  refuseOverfull(listed, added);

  const takenOff = [...listed.values()]
    .filter((dish) => body.takeOff.includes(dish.id) && !dish.offMenu && !byKey.has(dish.nameKey))
    .map(({ id }) => id);
  await lockRows(db, dishes, [...takenOff, ...saved.flatMap(({ dish }) => dish?.id ?? [])]);
  const positions = positionsFor(saved, listed);
  // A diner's dish becomes the owner's, so that it no longer goes with that diner.
  const owned = { createdBy: viewer.id, status: 'visible', offMenu: false } as const;
  const stored = await db
    .insert(dishes)
    .values(
      saved.map(({ entry, key }, at) => ({
        ...entry,
        ...owned,
        venueId: params.id,
        nameKey: key,
        menuPosition: positions[at],
        createdAt: now,
      })),
    )
    .onConflictDoUpdate({
      target: [dishes.venueId, dishes.nameKey],
      set: {
        ...owned,
        name: sql`excluded.name`,
        section: sql`excluded.section`,
        description: sql`excluded.description`,
        price: sql`excluded.price`,
        menuPosition: sql`excluded.menu_position`,
        dietary: sql`excluded.dietary`,
        dietarySource: sql`case when dishes.dietary = excluded.dietary
          then dishes.dietary_source else 'owner' end`,
      },
    })
    .returning({ id: dishes.id, name: dishes.name, key: dishes.nameKey });
  await inheritCases(
    writing,
    params.id,
    stored.filter(({ key }) => listed.get(key)?.status !== 'visible'),
  );
  await db.update(dishes).set({ offMenu: true }).where(inArray(dishes.id, takenOff));
  const updated = changes.filter((changed) => changed?.length).length;
  return { added, updated, takenOff: takenOff.length };
});
