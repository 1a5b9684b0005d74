import type { Answer, Page, Route, Sent } from '@food/core';
import { replaceEqualDeep, type Query } from '@tanstack/react-query';
import type { z } from 'zod';
import { cachedReads, keyOf, queryClient } from './cache';
import { mapObjects } from './objects';
import { hasValues } from './preview';
import { distinctItems, type ItemOf, type ListRoute, type LoadedPages } from './reads';

export interface CacheEditor {
  /** Changes each cached answer of a route; of a list, each page. */
  update<R extends Route>(route: R, change: (answer: Answer<R>, input: Sent<R>) => Answer<R>): void;
  /** Changes each cached list of a route as a whole. */
  updateItems<R extends ListRoute>(
    route: R,
    change: (items: ItemOf<R>[], input: Sent<R>) => ItemOf<R>[],
  ): void;
  /** Changes an object with these values and this shape, in whatever answer it appears. */
  updateEverywhere<Shape>(
    shape: z.ZodType<Shape>,
    values: Partial<NoInfer<Shape>>,
    change: (found: Shape) => Shape,
  ): void;
}

type Guess = (cache: CacheEditor) => void;

/** What each changed read held before the first guess that is still open. */
const originals = new Map<Query, unknown>();
let guesses: Guess[] = [];

function edit(read: Query, changed: unknown): void {
  const data = replaceEqualDeep(read.state.data, changed);
  if (data === read.state.data) return;
  if (!originals.has(read)) originals.set(read, read.state.data);
  void queryClient.cancelQueries({ queryKey: read.queryKey, exact: true });
  read.setState({ data });
}

function editAnswers<R extends Route>(
  route: R,
  change: (answers: Answer<R>[], input: Sent<R>) => unknown[],
): void {
  for (const read of cachedReads(route)) {
    const [, , input, shape] = keyOf(read);
    const list = read.state.data as LoadedPages;
    const answers = shape === 'pages' ? list.pages : [read.state.data];
    const changed = change(answers as Answer<R>[], input as Sent<R>);
    edit(read, shape === 'pages' ? { ...list, pages: changed } : changed[0]);
  }
}

const editor: CacheEditor = {
  update(route, change) {
    editAnswers(route, (answers, input) => answers.map((answer) => change(answer, input)));
  },
  updateItems(route, change) {
    editAnswers(route, (answers, input) => {
      const pages = answers as Page<unknown>[];
      const items = change(distinctItems(pages) as never[], input);
      return pages.map((page, index) => ({ ...page, items: index === 0 ? items : [] }));
    });
  },
  updateEverywhere(shape, values, change) {
    const changeIfWanted = (found: object): unknown =>
      hasValues(found, values) && shape.safeParse(found).success
        ? { ...found, ...change(found as never) }
        : found;
    for (const read of cachedReads()) edit(read, mapObjects(read.state.data, changeIfWanted));
  },
};

/** Shows a write's effect before the server confirms it. Gives the function that takes it back. */
export function guess(effect: Guess): () => void {
  guesses.push(effect);
  effect(editor);
  return () => {
    // Later guesses were made on top of this one, so they are made again without it.
    guesses = guesses.filter((other) => other !== effect);
    for (const [read, data] of originals) read.setState({ data });
    for (const other of guesses) other(editor);
  };
}

/** For when every guess has been confirmed or taken back. */
export function closeGuesses(): void {
  guesses = [];
  originals.clear();
}
