import type { Feature } from '../feature';

export const postsFeature: Feature = {};
