import type { Route } from '@food/core';
import { reportFailedCall } from '@/lib/crash';
import { isOnline, useConnection } from '@/stores/connection';
import { endSession, useSession } from '@/stores/session';
import { ApiError, noAnswer, signedOut } from './error';

export const TIMEOUT_MS = 15_000;
const RETRIES = 2;
const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 60_000;
/** Someone is watching a skeleton or a spinner, so a longer Retry-After fails the call instead. */
const LONGEST_WAIT_IN_A_CALL_MS = 5_000;
const GATEWAY_STATUSES = [502, 503, 504];

export type Endpoint = Pick<Route, 'method' | 'path' | 'access'>;

export interface AttemptOptions {
  retry?: boolean;
  signal?: AbortSignal;
}

/** Doubles with each failure, with jitter so that phones do not return in step. */
export function backoffMs(failures: number, error: ApiError): number {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS);
  return Math.max(delay * (1 - Math.random() / 4), error.retryAfterMs);
}

export function authHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function noteAnswer(server: boolean): void {
  if (useConnection.getState().server !== server) useConnection.setState({ server });
}

/**
 * What every exchange with the server shares: retries, the offline state, signing out on a 401, and
 * dropping whatever arrives for a sign-in that has ended.
 */
export async function attempt<Result>(
  { method, path, access }: Endpoint,
  exchange: () => Promise<Result>,
  { retry = true, signal }: AttemptOptions = {},
): Promise<Result> {
  const { token } = useSession.getState();
  const wasOnline = isOnline();
  const checkSignIn = (): void => {
    if (access !== 'public' && useSession.getState().token !== token) throw signedOut();
  };

  for (let failures = 1; ; failures++) {
    checkSignIn();
    if (!useConnection.getState().network) throw noAnswer();
    try {
      const result = await exchange();
      noteAnswer(true);
      checkSignIn();
      return result;
    } catch (error) {
      checkSignIn();
      if (!(error instanceof ApiError) || signal?.aborted) throw error;
      noteAnswer(error.status !== 0 && !GATEWAY_STATUSES.includes(error.status));
      const delay = backoffMs(failures, error);
      if (retry && error.temporary && failures <= RETRIES && delay <= LONGEST_WAIT_IN_A_CALL_MS) {
        await new Promise((resolve) => setTimeout(resolve, delay));
        continue;
      }
      // An outage is reported once, not for every try during it.
      if (wasOnline || isOnline()) {
        reportFailedCall({ method, path, status: error.status, code: error.code });
      }
      if (error.status === 401 && access !== 'public') endSession();
      throw error;
    }
  }
}
