import { api } from '@food/core';

/** Why the server would refuse to search for this text. An empty field is no problem. */
export function queryProblem(text: string): string | undefined {
  if (text.trim() === '') return undefined;
  return api.searchPeople.query.shape.q.safeParse(text).error?.issues[0]?.message;
}
