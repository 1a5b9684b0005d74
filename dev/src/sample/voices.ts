import type { Dimension } from '@food/core';

// Everything that the made-up diners are and say.

export interface Persona {
  handle: string;
  name: string;
  bio: string;
  /** Six digits. */
  taste: string;
  /** How many times likelier than others they are to review a dish. */
  appetite: number;
}

const PERSONAS: [name: string, bio: string, taste: string, appetite: number][] = [
  ['Diner', 'Chilli first, dessert never.', '414234', 9],
  ['Owner', 'I cook, and on Mondays I eat out.', '324233', 3],
  ['Moderator', 'Keeping the table tidy.', '223232', 2],
  ['Amara', 'Noodles in every city.', '414334', 3],
  ['Bruno', 'If it was grilled, I am in.', '204131', 30],
  ['Chiyo', 'Broth is a food group.', '115143', 6],
  ['Dalia', 'Sour things and long lunches.', '313423', 5],
  ['Emil', 'Pastry before noon, pastry after.', '051141', 4],
  ['Farah', 'Hotter, please.', '514334', 4],
  ['Gonçalo', 'Sardines, and a view.', '004232', 3],
  ['Hana', 'I order what I cannot pronounce.', '424235', 3],
  ['Idris', 'Rich, slow and saucy.', '324153', 3],
  ['Júlia', 'Mild and proud of it.', '022120', 2],
  ['Kwame', 'Pepper on everything.', '514233', 2],
  ['Linh', 'Herbs by the handful.', '313323', 2],
  ['Mateo', 'Tacos are a way of life.', '424333', 2],
];

export const personas: Persona[] = PERSONAS.map(([name, bio, taste, appetite]) => ({
  handle: `sample_${name.normalize('NFD').replace(/\W/g, '').toLowerCase()}`,
  name: `${name} Sample`,
  bio,
  taste,
  appetite,
}));

/** For one to five stars. */
export const OPINIONS = [
  ['Not for me at all.', 'I left most of it on the plate.'],
  ['I had hoped for more.', 'It arrived lukewarm and never recovered.'],
  ['Decent, if not memorable.', 'Fine for a quick lunch.', 'Good in parts.'],
  ['Very good, and fairly priced.', 'I would happily order it again.', 'Made with real care.'],
  ['The best thing I ate this month.', 'Worth crossing town for.', 'I still think about it.'],
];

/** What is said of a dish's strongest taste. */
export const REMARKS: Record<Dimension, string[]> = {
  spicy: ['The heat builds with every bite.', 'Properly hot, so keep a drink near.'],
  sweet: ['Sweet without being sticky.', 'One for a sweet tooth.'],
  savory: ['Deeply savory and well seasoned.', 'Salty in the right way.'],
  sour: ['Sharp and bright, with plenty of citrus.', 'The sourness wakes everything up.'],
  richness: ['Rich enough to share.', 'Heavy, in a comforting way.'],
  adventurous: ['Unlike anything else nearby.', 'A little strange, and better for it.'],
};

export const ASIDES = [
  'A long wait on Fridays, so come early.',
  'The staff were kind about our questions.',
  'Ask for the table by the window.',
  'Portions are generous.',
  'We came in out of the rain with no booking and no plan, and they found us a corner by the kitchen. The room is small and loud, the menu changes with the market, and the cook came out twice to ask how things were. Bring cash, bring someone who shares, and leave time for the walk back up the hill.',
];

export const CAPTIONS = [
  'Lunch that ran into the afternoon.',
  'Second time this week. No regrets.',
  'Found this by taking the wrong tram.',
  'Ordered one to share, then one each.',
  'Rainy day, right plate.',
];

export const NOTES = [
  'Sit by the kitchen and order what they tell you.',
  'Best weekend lunch in town.',
  'Small, quick and never wrong.',
  'Where I take every visitor first.',
  '',
];

export const COMMENTS = ['Adding this to my list.', 'How hot was it?', 'Take me next time!'];

export const PRAISE =
  'The mapo tofu alone is worth the climb, and they remember how hot I like it.';

export const REPLIES = [
  'Thank you! Ask for the chilli oil next time. We make it on Mondays.',
  'Thanks for coming, and for telling us. The kitchen has read this.',
  'We are glad that you found us. Come early on Fridays.',
];

/** Each starts at once and runs for `days`. */
export const OFFERS = [
  {
    title: 'Dumplings on the house',
    text: 'A plate of pork dumplings with any two mains, Monday to Thursday.',
    minMatch: 60,
    status: 'live',
    days: 90,
  },
  {
    title: 'Tasting night',
    text: 'Six small plates, from mild to numbing, for the price of two.',
    minMatch: 85,
    status: 'draft',
    days: 14,
  },
] as const;

export const SPAM = 'Cheap followers and five-star reviews, message me for prices!';

/** One for each reporter. */
export const REASONS = {
  comment: ['Spam.', 'This is advertising.', 'They are selling fake reviews.'],
  review: ['I think this is about another place.'],
  venue: ['It was shut both times that I went.'],
};
