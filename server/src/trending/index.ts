import type { Feature } from '../feature';

export const trendingFeature: Feature = {};
