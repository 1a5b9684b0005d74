import { line, nameKey, TEXT_LIMITS } from '@food/core';
import { remembered } from '../collections';
import type { Tags } from './pbf';
import { valuesOf } from './venue-tags';

const MAX_OTHER_NAMES = 12;
/** With or without a language, which leaves out the likes of `name:etymology`. */
const NAME_TAG =
  /^(?:(?:alt|short|official|loc|int|old)_name|name|brand)(?::[a-z]{2,3}(?:[-_]\w+)?)?$/;

const nameRule = line(TEXT_LIMITS.name);
const languages = new Map<string, string>();

function languageOf(country: string): string {
  return remembered(
    languages,
    country,
    () => new Intl.Locale('und', { region: country }).maximize().language,
  );
}

/** What the map calls a venue: its name, or else that in the country's language, English, or its brand. */
export function mappedName(tags: Tags, country: string): string | undefined {
  const preferred = ['name', `name:${languageOf(country)}`, 'name:en', 'int_name', 'brand'];
  const current = Object.keys(tags).filter((key) => NAME_TAG.test(key) && !key.startsWith('old'));
  return [...preferred, ...current].map((key) => tags[key]).find((name) => name?.trim());
}

export function readableName(text?: string): string | undefined {
  return nameRule.safeParse(text).data;
}

/** The names that differ from `name` and from each other. */
export function distinctNames(name: string, others: string[]): string[] {
  if (others.length === 0) return others;
  const seen = new Set([nameKey(name)]);
  return others
    .filter((other) => !seen.has(nameKey(other)) && seen.add(nameKey(other)))
    .slice(0, MAX_OTHER_NAMES);
}

/** Translations, brands, and short and former names. A chain's dozens of translations come last. */
export function otherNamesOf(tags: Tags, name: string): string[] {
  const isTranslation = (key: string): number => Number(/:(?!en$)/.test(key));
  const others = Object.keys(tags)
    .filter((key) => NAME_TAG.test(key) && tags[key] !== name)
    .sort((one, other) => isTranslation(one) - isTranslation(other) || (one < other ? -1 : 1))
    .flatMap((key) => valuesOf(tags[key]).flatMap((value) => readableName(value) ?? []));
  return distinctNames(name, others);
}
