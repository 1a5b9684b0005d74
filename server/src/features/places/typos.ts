import { readingsOf, spellingsOf } from '../../domain/name-index/terms';

/** A test for whether a folded name is one typo away from what was typed, as search judges it. */
export function withinOneTypo(typed: string): (name: string) => boolean {
  const readings = new Set(readingsOf(typed));
  const [start, end] = [typed.slice(0, 1), typed.slice(-1)];
  return (name) =>
    // One typo leaves the length nearly, and one end wholly, as it was.
    Math.abs(name.length - typed.length) <= 2 &&
    (name.startsWith(start) || name.endsWith(end)) &&
    spellingsOf(name).some((spelling) => readings.has(spelling));
}
