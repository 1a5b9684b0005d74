import type { Feature } from '../feature';

export const sampleFeature: Feature = {};
