import { fold } from '@food/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const SPACED_WORD = /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\d]+/gu;

/**
 * Folded text in which a mark opens each word of a script that spaces its words. Looking for one
 * such string in another finds "rice" in "rices" but not in "price", and ラーメン inside a sentence.
 */
export function searchWords(text: string): string {
  return fold(text).replace(SPACED_WORD, ' ^$&');
}

/** A `like` pattern for each word. Folding has removed `%`, `_` and `\`. */
export function wordPatterns(query: string): string[] {
  return searchWords(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => `%${word}%`);
}

/** Each of the placeholder `patterns` is in the name keys or in the text's `searchWords`. */
export function holdsWords(nameKeys: SQLWrapper, words?: SQLWrapper): SQL {
  // A name's key has no spaces, so the marks at the start of words do not apply to it.
  const inNames = sql`${nameKeys} like replace(pattern, '^', '')`;
  return sql`not exists (select from unnest(${sql.placeholder('patterns')}::text[]) pattern
    where (${words ? sql`${words} like pattern or ` : sql``}${inNames}) is not true)`;
}
