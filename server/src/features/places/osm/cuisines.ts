import { CUISINES, fold, MAX_CUISINES, type Cuisine } from '@food/core';
import { append } from '../collections';

/** The values of OpenStreetMap's `cuisine` tag that mean each of ours, besides its own name. */
const ALSO_TAGGED: Record<Cuisine, string> = {
  african: 'senegalese nigerian ghanaian mozambique angolan cape_verdean south_african',
  american: 'diner hot_dog wings cajun southern soul_food new_american',
  argentinian: 'argentine uruguayan',
  bakery: 'pastry bread bagel pastel patisserie',
  barbecue: 'bbq grill',
  brazilian: 'brasilian',
  breakfast: 'brunch pancake',
  british: 'english scottish fish_and_chips',
  burger: 'burgers hamburger',
  caribbean: 'cuban jamaican dominican puerto_rican haitian',
  chinese: 'cantonese sichuan szechuan dim_sum dimsum hotpot',
  coffee: 'coffee_shop cafe espresso',
  dessert: 'ice_cream gelato cake donut waffle crepe frozen_yogurt chocolate',
  eastern_european: 'russian polish ukrainian georgian hungarian czech romanian balkan',
  ethiopian: 'eritrean',
  filipino: 'philippine',
  french: '',
  german: 'bavarian austrian',
  greek: 'gyros',
  indian: 'south_indian north_indian',
  indonesian: '',
  italian: 'pasta italian_pizza',
  japanese: 'sushi ramen udon soba okinawan izakaya yakitori tempura',
  korean: '',
  malaysian: '',
  mediterranean: '',
  mexican: 'tex_mex taco tacos burrito',
  middle_eastern: 'lebanese syrian persian iranian israeli arab arabic falafel shawarma',
  moroccan: '',
  nepalese: 'nepali',
  nordic: 'scandinavian finnish swedish danish norwegian icelandic',
  peruvian: '',
  pizza: 'pizzeria italian_pizza',
  portuguese: 'portuguesa francesinha tradicional_portuguesa',
  sandwich: 'sandwiches deli',
  seafood: 'fish sea_food oyster',
  spanish: 'tapas basque catalan galician paella',
  steakhouse: 'steak steak_house',
  tea: 'teahouse bubble_tea',
  thai: '',
  turkish: 'kebab doner',
  vietnamese: 'pho',
};

const BY_TAG = new Map<string, Cuisine[]>();
for (const cuisine of CUISINES) {
  for (const tag of [cuisine, ...ALSO_TAGGED[cuisine].split(' ')]) {
    if (tag) append(BY_TAG, fold(tag), cuisine);
  }
}

const HOME_COOKING = ['regional', 'local', 'traditional'];

/** What `regional` means, in the countries where that is one of our cuisines. */
// prettier-ignore
const HOME_CUISINE: Partial<Record<string, Cuisine>> = {
  AR: 'argentinian', BR: 'brazilian', CN: 'chinese', DE: 'german', DK: 'nordic', ES: 'spanish',
  ET: 'ethiopian', FI: 'nordic', FR: 'french', GB: 'british', GR: 'greek', ID: 'indonesian',
  IN: 'indian', IS: 'nordic', IT: 'italian', JP: 'japanese', KR: 'korean', MA: 'moroccan',
  MX: 'mexican', MY: 'malaysian', NO: 'nordic', NP: 'nepalese', PE: 'peruvian', PH: 'filipino',
  PT: 'portuguese', SE: 'nordic', TH: 'thai', TR: 'turkish', US: 'american', VN: 'vietnamese',
};

/** The folded values of a `cuisine` tag, which mappers part with semicolons or commas. */
export function cuisineValues(tag = ''): string[] {
  return tag.split(/[;,]/).map(fold).filter(Boolean);
}

export function cuisinesOf(values: string[], country: string): Cuisine[] {
  const found = values.flatMap(
    (value) => (HOME_COOKING.includes(value) ? HOME_CUISINE[country] : BY_TAG.get(value)) ?? [],
  );
  return [...new Set(found)].slice(0, MAX_CUISINES);
}
