import { api } from '@food/core';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { write } from '@/lib/api';
import { reportCrash } from '@/lib/crash';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import type { Arrival } from '@/lib/social/arrival';
import { CLIENT, visitProvider, watchArrivals } from '@/lib/social/browser';
import { useSignIn } from './useSignIn';

interface SocialSignIn {
  begin: (provider: string) => Promise<void>;
  /** The provider whose page is opening or open. */
  visiting: string | null;
  finishing: boolean;
  problem: string | undefined;
  question: ReactElement;
}

/** Opens the provider's page, and gives the reason where it cannot. */
async function openProvider(provider: string): Promise<string | undefined> {
  const verifier = randomUUID() + randomUUID();
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier);
  const body = { provider, client: CLIENT, challenge };
  const started = await write(api.startSocialSignIn, { body }, { errors: 'form' });
  if (!started.ok) return started.error.message;
  await visitProvider(started.answer.url, verifier);
  return undefined;
}

export function useSocialSignIn(): SocialSignIn {
  const nav = useNav();
  const finish = useSignIn(api.finishSocialSignIn);
  const [visiting, setVisiting] = useState<string | null>(null);
  const [failure, setFailure] = useState<string>();

  const arrive = useEffectEvent(async (arrival: Arrival): Promise<void> => {
    if ('failure' in arrival) {
      if (arrival.failure !== 'declined')
        setFailure(t(`account.social.failure.${arrival.failure}`));
      return;
    }
    const refusal = await finish.run(arrival);
    if (refusal?.code !== 'handle_needed') return;
    nav.navigate('ChooseHandle', { ...arrival, suggestedName: refusal.suggestedName });
  });
  useEffect(() => watchArrivals((arrival) => void arrive(arrival)), []);

  const begin = async (provider: string): Promise<void> => {
    finish.reset();
    setFailure(undefined);
    setVisiting(provider);
    const reason = await openProvider(provider).catch((error: unknown) => {
      reportCrash(error);
      return t('account.social.failure.failed');
    });
    if (reason) setFailure(reason);
    setVisiting(null);
  };

  return {
    begin,
    visiting,
    finishing: finish.pending,
    problem:
      failure ?? (finish.error?.code === 'handle_needed' ? undefined : finish.error?.message),
    question: finish.question,
  };
}
