import pLimit from 'p-limit';

// Three at once leave one of Node's four I/O threads to other requests.

/** For what takes little memory, as every photo that the app has shrunk does. */
export const lightLane = pLimit(2);
export const heavyLane = pLimit(1);

const lastTurns = new Map<string, Promise<unknown>>();

/** An account's files go one at a time, so it holds one place in a lane however many it sends. */
export function inTurnOf<Result>(accountId: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (lastTurns.get(accountId) ?? Promise.resolve()).then(work);
  const ended = Promise.allSettled([turn]).then(() => {
    if (lastTurns.get(accountId) === ended) lastTurns.delete(accountId);
  });
  lastTurns.set(accountId, ended);
  return turn;
}
