import type { StreetLayer } from '@food/core';

/** A tile is judged in 8 by 8 squares, each 300 m wide at the equator. */
export const SQUARES_ACROSS = 8;

/** The square at a place in a tile, given as shares of its side; null outside it. */
export function squareAt(x: number, y: number): number | null {
  if (x < 0 || x >= 1 || y < 0 || y >= 1) return null;
  return Math.floor(y * SQUARES_ACROSS) * SQUARES_ACROSS + Math.floor(x * SQUARES_ACROSS);
}

/** A square with anything of these layers counts as covered by an extract. */
export const BUILT_LAYERS: readonly StreetLayer[] = ['road', 'building'];
