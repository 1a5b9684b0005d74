import type { DietaryFlag } from '@food/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from './session';

/** How a diner likes to browse. It is remembered on the phone, for the last account that chose. */
interface Browsing {
  /** A city to look at in place of the diner's surroundings. */
  city: { id: string; name: string } | null;
  tastedOnly: boolean;
  /** The dietary needs that a place must list. */
  required: DietaryFlag[];
}

interface Remembered {
  accountId: string | undefined;
  choices: Browsing;
  restored: boolean;
}

const DEFAULTS: Browsing = { city: null, tastedOnly: false, required: [] };

const useRemembered = create<Remembered>()(
  persist((): Remembered => ({ accountId: undefined, choices: DEFAULTS, restored: false }), {
    name: 'browsing',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ accountId, choices }) => ({ accountId, choices }),
    onRehydrateStorage: () => markRestored,
  }),
);

function markRestored(): void {
  useRemembered.setState({ restored: true });
}

function choicesOf(remembered: Remembered, accountId: string | undefined): Browsing {
  return remembered.accountId === accountId ? remembered.choices : DEFAULTS;
}

export function useBrowsing(): Browsing & { restored: boolean } {
  const remembered = useRemembered();
  const accountId = useSession((session) => session.me?.id);
  return { ...choicesOf(remembered, accountId), restored: remembered.restored };
}

export function setBrowsing(change: Partial<Browsing>): void {
  const accountId = useSession.getState().me?.id;
  useRemembered.setState((remembered) => ({
    accountId,
    choices: { ...choicesOf(remembered, accountId), ...change },
  }));
}
