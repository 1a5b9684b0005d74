import type { Feature } from '../feature';

export const ownersFeature: Feature = {};
