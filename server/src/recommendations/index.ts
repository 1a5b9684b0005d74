import type { Feature } from '../feature';

export const recommendationsFeature: Feature = {};
