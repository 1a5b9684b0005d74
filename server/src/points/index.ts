import type { Feature } from '../feature';

export const pointsFeature: Feature = {};
