import { earned, fieldMessages, me, type Answer, type Me, type Route, type Sent } from '@food/core';
import { randomUUID } from 'expo-crypto';
import { t } from '@/lib/i18n';
import { useRef, useState } from 'react';
import { updateMe, useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import type { Endpoint } from './attempt';
import { refreshReads, trackFetches, type RefreshTime } from './cache';
import { request, type CallOptions, type Input } from './client';
import { ApiError, signedOut } from './error';
import { closeGuesses, guess, type CacheEditor } from './optimistic';

interface WriteOptions<R extends Route> {
  /** With `form`, the caller shows the error. */
  errors?: 'toast' | 'form';
  /** Shown at once, and taken back if the write fails. */
  optimistic?: (input: Sent<R>, cache: CacheEditor) => void;
  /** `later` leaves the open screen as it is, for a write that `optimistic` shows in full. */
  refresh?: RefreshTime;
}

type Written<R extends Route> = { ok: true; answer: Answer<R> } | { ok: false; error: ApiError };

interface Write<R extends Route> {
  run: (input: Sent<R>) => Promise<Written<R>>;
  pending: boolean;
  error: ApiError | null;
  fields: Record<string, string>;
  reset: () => void;
}

/** The refusal that the server would give this body. */
export function checkBody(route: Route, body: unknown): ApiError | null {
  const problem = route.body?.safeParse(body ?? {}).error;
  if (!problem) return null;
  const fields = fieldMessages(problem);
  const message = Object.values(fields)[0] ?? '';
  return new ApiError(422, { code: 'invalid', message, fields });
}

function announcePoints(answer: unknown): void {
  const credit = earned.safeParse(Reflect.get(answer as object, 'earned')).data;
  if (!credit) return;
  const count = credit.points;
  if (count === 0) showToast(t('offline.earned.none'));
  else showToast(t(credit.capped ? 'offline.earned.capped' : 'offline.earned.points', { count }));
}

let openGuesses = 0;
let refreshOwed: RefreshTime | null = null;

/** Waits for open guesses, since a refetch would wipe them from the screen. */
function refreshWhenSettled(when: RefreshTime | null): void {
  refreshOwed = refreshOwed === 'now' ? 'now' : (when ?? refreshOwed);
  if (openGuesses > 0) return;
  closeGuesses();
  if (refreshOwed) void refreshReads(refreshOwed);
  refreshOwed = null;
}

/** The one write path: the outbox and every direct action go through here. */
export async function deliver(
  endpoint: Endpoint & Partial<Pick<Route, 'response'>>,
  input: Input,
  options: CallOptions & { idempotencyKey: string; refresh?: RefreshTime },
): Promise<unknown> {
  if (options.refresh === 'later' && openGuesses === 0) trackFetches();
  const answer = await request(endpoint, input, options);
  if (endpoint.response === me) updateMe(answer as Me);
  announcePoints(answer);
  refreshWhenSettled(options.refresh ?? 'now');
  return answer;
}

let lastGuessed: Promise<unknown> = Promise.resolve();

/** Guessed writes are tapped in quick succession, and must reach the server in that order. */
async function guessing(
  effect: (cache: CacheEditor) => void,
  send: () => Promise<unknown>,
): Promise<unknown> {
  const takeBack = guess(effect);
  if (openGuesses === 0) trackFetches();
  openGuesses++;
  const sending = lastGuessed.then(send);
  lastGuessed = sending.catch(() => undefined);
  try {
    return await sending;
  } catch (error) {
    takeBack();
    refreshWhenSettled('now');
    throw error;
  } finally {
    openGuesses--;
    refreshWhenSettled(null);
  }
}

export async function write<R extends Route>(
  route: R,
  input: Sent<R>,
  { errors = 'toast', optimistic, refresh }: WriteOptions<R> = {},
  idempotencyKey = randomUUID(),
): Promise<Written<R>> {
  const { token } = useSession.getState();
  const send = async (): Promise<unknown> => {
    if (useSession.getState().token !== token) throw signedOut();
    return deliver(route, input, { idempotencyKey, refresh });
  };
  try {
    const invalid = checkBody(route, (input as Input).body);
    if (invalid) throw invalid;
    const answer = await (optimistic
      ? guessing((cache) => optimistic(input, cache), send)
      : send());
    return { ok: true, answer: answer as Answer<R> };
  } catch (cause) {
    if (!(cause instanceof ApiError)) throw cause;
    const message = t('offline.errors.needsConnection');
    const error = cause.status === 0 ? new ApiError(0, { code: cause.code, message }) : cause;
    if (errors === 'toast' && error.code !== 'signed_out') showToast(error.message);
    return { ok: false, error };
  }
}

export function useWrite<R extends Route>(route: R, options: WriteOptions<R> = {}): Write<R> {
  const [running, setRunning] = useState(0);
  const [error, setError] = useState<ApiError | null>(null);
  // A double tap, or a second try after a lost answer, is the same action and keeps its key.
  const undecided = useRef<{ action: string; key: string } | null>(null);

  const run = async (input: Sent<R>): Promise<Written<R>> => {
    const action = JSON.stringify([route.method, route.path, input]);
    const earlier = options.optimistic ? null : undecided.current;
    const key = earlier?.action === action ? earlier.key : randomUUID();
    const attempt = { action, key };
    undecided.current = attempt;
    setError(null);
    setRunning((count) => count + 1);
    const result = await write(route, input, options, key);
    const decided = result.ok || !result.error.temporary;
    if (decided && undecided.current === attempt) undecided.current = null;
    setRunning((count) => count - 1);
    if (!result.ok) setError(result.error);
    return result;
  };
  return {
    run,
    pending: running > 0,
    error,
    fields: error?.fields ?? {},
    reset: () => setError(null),
  };
}
