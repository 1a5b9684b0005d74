import type { api } from '@food/core';
import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { ConfirmDialog } from '@/components/shared';
import { useWrite, type ApiError } from '@/lib/api';
import { startSession } from '@/lib/session/account';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

type SignInRoute = typeof api.signIn | typeof api.finishSocialSignIn;
type Body<R extends SignInRoute> = z.input<R['body']>;

interface SignIn<R extends SignInRoute> {
  /** Starts the session, or gives the refusal. */
  run: (body: Body<R>) => Promise<ApiError | null>;
  pending: boolean;
  error: ApiError | null;
  reset: () => void;
  /** Asks whether to keep an account that awaits deletion. The caller draws it. */
  question: ReactElement;
}

export function useSignIn<R extends SignInRoute>(route: R): SignIn<R> {
  const attempt = useWrite<SignInRoute>(route, { errors: 'form' });
  const [held, setHeld] = useState<{ body: Body<R>; message: string }>();
  const asking = attempt.error?.code === 'deletion_pending';

  const run = async (body: Body<R>): Promise<ApiError | null> => {
    const result = await attempt.run({ body });
    if (!result.ok) {
      setHeld({ body, message: result.error.message });
      return result.error;
    }
    await startSession(result.answer);
    if (body.cancelDeletion) showToast(t('account.keep.kept'));
    return null;
  };

  return {
    run,
    pending: attempt.pending,
    error: asking ? null : attempt.error,
    reset: attempt.reset,
    question: (
      <ConfirmDialog
        visible={asking}
        title={t('account.keep.title')}
        message={held?.message}
        confirmLabel={t('account.keep.confirm')}
        cancelLabel={t('account.keep.cancel')}
        onClose={attempt.reset}
        onConfirm={() => held && void run({ ...held.body, cancelDeletion: true })}
      />
    ),
  };
}
