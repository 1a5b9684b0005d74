import { DIMENSIONS, type Dimension } from './taste';

export const MOODS = ['hot', 'sweet', 'light', 'rich', 'sharp', 'new'] as const;
export type Mood = (typeof MOODS)[number];

const DIMENSION_OF: Record<Mood, Dimension> = {
  hot: 'spicy',
  sweet: 'sweet',
  light: 'richness',
  rich: 'richness',
  sharp: 'sour',
  new: 'adventurous',
};

/** A whole step from the middle of the scale, either way. */
const STRONG_FROM = 3.5;
const LIGHT_UP_TO = 1.5;

/** Whether the mean of `count` tags, whose sums start at `offset`, suits the mood. */
export function fitsMood(mood: Mood, sums: ArrayLike<number>, count = 1, offset = 0): boolean {
  const sum = sums[offset + DIMENSIONS.indexOf(DIMENSION_OF[mood])] ?? 0;
  return mood === 'light' ? sum <= LIGHT_UP_TO * count : sum >= STRONG_FROM * count;
}
