import { api, me as meShape, type Me, type SignedIn } from '@food/core';
import { create } from 'zustand';
import { reportCrash } from '@/lib/crash';
import { closeUnsent, eraseUnsent, openUnsent, useUnsent } from '@/lib/outbox/store';
import { eraseSavedFiles } from '@/lib/saveFile';
import { readJson, saveJson } from '@/lib/storage/json';
import { readToken, saveToken } from '@/lib/storage/token';
import { endSession, useSession, type Session } from '@/stores/session';
import { keyOf, queryClient, viewerOf } from '@/lib/api/cache';
import { call } from '@/lib/api/client';
import { eraseCache, restoreCache } from '@/lib/api/savedCache';
import { endOnServer } from './signOuts';

const ME_KEY = 'session.me';

/** Whether the last sign-in ended without the diner asking for it. */
export const useSignInLost = create(() => false);

function leave(): void {
  endSession();
  useSignInLost.setState(false);
}

async function open(token: string, me: Me): Promise<void> {
  await Promise.all([restoreCache(me.id), openUnsent(me.id)]);
  useSession.setState({ token, me });
}

export async function startSession({ token, user }: SignedIn): Promise<void> {
  if (useSession.getState().me?.id !== user.id) leave();
  await Promise.all([saveToken(token), saveJson(ME_KEY, user)]);
  await open(token, user);
}

/** Needs no network where the account was saved beside its token. */
export async function restoreSession(): Promise<void> {
  try {
    const [token, saved] = await Promise.all([readToken(), readJson(ME_KEY)]);
    if (!token) return;
    useSession.setState({ token });
    await open(token, meShape.safeParse(saved).data ?? (await call(api.getMe, {})));
  } catch (error) {
    reportCrash(error);
  } finally {
    useSession.setState({ restored: true });
  }
}

/** Keeps storage and the cache in step with the session, whatever changed it. */
export function followSession(now: Session, before: Session): void {
  const saves: Promise<void>[] = [];
  if (before.token && !now.token) saves.push(saveToken(null), eraseSavedFiles());
  if (now.token !== before.token) useSignInLost.setState(!now.token);
  if (now.me !== before.me) saves.push(saveJson(ME_KEY, now.me));
  if (before.me && viewerOf(now) !== viewerOf(before)) {
    queryClient.removeQueries({ predicate: (read) => keyOf(read)[0] !== viewerOf(now) });
    saves.push(eraseCache(before.me.id));
  }
  if (before.me && !now.me) closeUnsent();
  Promise.all(saves).catch(reportCrash);
}

/** Drafts and unsent items stay on the phone for this account's next sign-in. */
export function signOut(): void {
  const { token } = useSession.getState();
  if (token) endOnServer(token);
  leave();
}

export const useSignOutQuestion = create(() => ({ asked: false, count: 0 }));

export function askToSignOut(): void {
  const count = useUnsent.getState().queue.filter(({ refusal }) => !refusal).length;
  if (count > 0) useSignOutQuestion.setState({ asked: true, count });
  else signOut();
}

/** After a request for deletion, which has ended the sign-in on the server already. */
export async function forgetAccount(): Promise<void> {
  const { me } = useSession.getState();
  leave();
  if (me) await eraseUnsent(me.id);
}
