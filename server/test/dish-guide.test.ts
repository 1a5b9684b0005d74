import { CUISINES } from '@food/core';
import { describe, expect, it } from 'vitest';
import { guideDishes, lookUpDish } from '../src/domain/dish-guide';
import { parseGuideFile } from '../src/domain/dish-guide/entries';

describe("the guide's files", () => {
  it('hold at least 1,500 dishes, and some of every cuisine', () => {
    expect(guideDishes().length).toBeGreaterThanOrEqual(1500);
    const few = CUISINES.filter(
      (cuisine) => guideDishes().filter((dish) => dish.cuisines[0] === cuisine).length < 15,
    );
    expect(few).toEqual([]);
  });

  it('give no name to two dishes', () => {
    const shared = guideDishes().flatMap((dish) =>
      [dish.name, ...dish.otherNames].filter((name) => lookUpDish(name)?.dish !== dish),
    );
    expect(shared).toEqual([]);
  });

  it('count pork as meat', () => {
    const wrong = guideDishes().filter(
      ({ contains }) => contains.includes('pork') && !contains.includes('meat'),
    );
    expect(wrong).toEqual([]);
  });

  it('are refused with the file and line of a wrong row', () => {
    const text = [
      'name,other names,about,cuisines,course,on menus,spicy,sweet,savory,sour,richness,adventurous,contains',
      'Toast,,Grilled bread,british,side,most,0,0,1,0,1,0,gluten',
      'Jam,,Boiled fruit,british,side,most,0,6,0,1,0,0,',
    ].join('\n');
    expect(() => parseGuideFile('british.csv', text)).toThrow(/british.csv, line 3:[^]*sweet/);
  });
});
