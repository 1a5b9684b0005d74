import { useRef } from 'react';
import type { ApiError } from '@/lib/api';
import { t } from '@/lib/i18n';

type Outcome = { ok: true } | { ok: false; error: ApiError };

/**
 * The server keeps no idempotency keys for sign-up and passwords, so it refuses the repeat of a try
 * whose answer was lost. Gives a function to tell each try's outcome, which says if that may be why.
 */
export function useUnanswered(): (action: string, outcome: Outcome) => boolean {
  const unanswered = useRef(new Set<string>());
  return (action, outcome) => {
    if (outcome.ok) return false;
    if (outcome.error.temporary) unanswered.current.add(action);
    return !outcome.error.temporary && unanswered.current.has(action);
  };
}

/** Without an answer, the form must not claim that nothing happened. */
export function asUncertain(error: ApiError | null): Pick<ApiError, 'message' | 'fields'> | null {
  return error?.status === 0 ? UNCERTAIN : error;
}

const UNCERTAIN = { message: t('account.unanswered'), fields: {} };
