import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';

/** Of the library's words, the slurs. Swearing passes, and so do cumin, shiitake and spotted dick. */
const SLURS = ['abeed', 'africoon', 'arabush', 'boonga', 'chingchong', 'tranny'];

/**
 * In its pattern syntax, where `|` bounds a word. Some it lacks, and some it finds inside others:
 * fagioli, chinkali, longganisa. "Negro" and "retard" are left out, for arroz negro and "en retard".
 */
const PATTERNS = [
  ...['nigger', 'nigga[s]|', 'niggaz|', '|nigs|'],
  ...['|fag[s]|', '|fag[g]ot[s]|', '|chink[s]|', '|kikes|', '|dyke[s]|', '|retards|'],
  ...['|gook[s]|', '|pakis|', '|wetback[s]|', '|raghead[s]|', '|towelhead[s]|'],
];

/** Mostly the English meatballs. */
const INNOCENT = [
  ...['faggots and', 'faggots &', 'faggots in', 'faggots with', 'faggot and', 'faggot &'],
  ...['pork', 'lamb', 'venison', 'beef', 'welsh'].flatMap((kind) => [
    `${kind} faggot`,
    `${kind} faggots`,
  ]),
  ...['van dyke', 'dyke road', 'dyke street', 'dyke lane', "offa's dyke", "devil's dyke"],
  'snigger',
];

const words = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => !SLURS.includes(metadata?.originalWord ?? ''))
  .addPhrase((phrase) => {
    for (const word of PATTERNS) phrase.addPattern(parseRawPattern(word));
    for (const term of INNOCENT) phrase.addWhitelistedTerm(term);
    return phrase;
  });

const matcher = new RegExpMatcher({ ...words.build(), ...englishRecommendedTransformers });

export function hasSlur(text: string): boolean {
  // A handle joins its words with underscores, and the library reads a closing "!" as an "i".
  return matcher.hasMatch(text.replace(/_|[!(|](?!\p{L})|(?<!\p{L})[!(|]/gu, ' '));
}
