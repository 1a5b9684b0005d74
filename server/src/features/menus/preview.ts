import { api, nameKey, venueDietary, type MenuEntry } from '@food/core';
import { read } from '../../http/endpoint';
import { changesTo, ownMenu, type ListedDish } from './listed';
import { readMenu, type ReadMenu } from './read';

/** A listed dish keeps its name, and any fact that the new menu gives for no dish at all. */
function keepingUnsaid(menu: ReadMenu): (entry: MenuEntry, dish: ListedDish) => MenuEntry {
  const [sections, descriptions, prices] = (['section', 'description', 'price'] as const).map(
    (fact) => menu.dishes.some((entry) => entry[fact] !== null),
  );
  return (entry, dish) => {
    // A dish that is no longer vegetarian is no longer vegan.
    const meaty = menu.flags.includes('vegetarian') && !entry.dietary.includes('vegetarian');
    const kept = dish.dietary.filter(
      (flag) => !menu.flags.includes(flag) && !(meaty && flag === 'vegan'),
    );
    return {
      name: dish.name,
      section: (sections ? entry : dish).section,
      description: (descriptions ? entry : dish).description,
      price: (prices ? entry : dish).price,
      dietary: venueDietary([...new Set([...entry.dietary, ...kept])]),
    };
  };
}

export const previewMenu = read(api.previewMenu, async (reading, { params, file }) => {
  const { currency, listed } = await ownMenu(reading, params.id);
  const menu = readMenu(file, currency);
  const updated = keepingUnsaid(menu);
  const pairs = menu.dishes.map((entry) => ({ entry, dish: listed.get(nameKey(entry.name)) }));
  const named = new Set(pairs.map(({ dish }) => dish));
  const held = pairs.filter(({ dish }) => dish?.held);
  return {
    currency,
    dishes: pairs
      .filter((pair) => !held.includes(pair))
      .map(({ entry, dish }) => {
        const saved = dish?.status === 'visible' ? updated(entry, dish) : entry;
        return { ...saved, changes: changesTo(dish, saved) };
      }),
    leftOut: [
      ...menu.leftOut,
      ...held.map(({ entry }) => `${entry.name} (hidden until a moderator looks at it)`),
    ],
    absent: [...listed.values()].filter(
      (dish) => dish.status === 'visible' && !dish.offMenu && !named.has(dish),
    ),
  };
});
