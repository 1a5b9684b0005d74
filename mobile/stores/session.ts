import type { Me } from '@food/core';
import { useState } from 'react';
import { create } from 'zustand';

export interface Session {
  /** False until the stored sign-in has been read. */
  restored: boolean;
  token: string | null;
  me: Me | null;
}

export const useSession = create<Session>(() => ({ restored: false, token: null, me: null }));

/** The signed-in account. A screen that is leaving after a sign-out keeps the last one. */
export function useMe(): Me {
  const current = useSession((session) => session.me);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const me = current ?? last;
  if (!me) throw new Error('useMe needs a signed-in account.');
  return me;
}

export function updateMe(me: Me): void {
  useSession.setState((session) => (session.me?.id === me.id ? { me } : session));
}

export function endSession(): void {
  useSession.setState({ token: null, me: null });
}
