import { problem, type Problem } from '@food/core';
import { t } from '@/lib/i18n';

/** Every way in which a call fails. Its message is fit to show. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly venueId: string | undefined;
  readonly suggestedName: string | undefined;

  constructor(
    /** 0 where no answer came. */
    readonly status: number,
    { code, message, fields = {}, venueId, suggestedName }: Problem,
    /** How long the server asked us to wait. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.venueId = venueId;
    this.suggestedName = suggestedName;
  }

  /** The same request may succeed soon. A limit that lasts a day is a refusal. */
  get temporary(): boolean {
    if (this.code === 'dish_limit') return false;
    return [0, 408, 423, 429].includes(this.status) || this.status >= 500;
  }
}

export function noAnswer(): ApiError {
  return new ApiError(0, { code: 'no_answer', message: t('offline.errors.noAnswer') });
}

export function signedOut(): ApiError {
  return new ApiError(401, { code: 'signed_out', message: t('offline.errors.signedOut') });
}

/** Retry-After holds either seconds or a date. */
function waitOf(retryAfter: unknown): number {
  if (typeof retryAfter !== 'string') return 0;
  const wait = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.now();
  return wait > 0 ? wait : 0;
}

export function refusalOf(status: number, body: unknown, retryAfter?: unknown): ApiError {
  const stated = problem.safeParse(body).data?.error;
  const unstated = {
    code: 'unexpected',
    message: t(status === 413 ? 'offline.errors.tooLarge' : 'offline.errors.unexpected'),
  };
  return new ApiError(status, stated ?? unstated, waitOf(retryAfter));
}
