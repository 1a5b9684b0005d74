import { DIMENSIONS, type Taste } from '@food/core';

/** Tags count only as all six. */
export function wholeTags(tags: Partial<Taste>): Taste | undefined {
  return DIMENSIONS.every((dimension) => dimension in tags) ? (tags as Taste) : undefined;
}
