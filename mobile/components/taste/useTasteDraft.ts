import { api, mapDimensions, type DietaryFlag, type TasteProfile } from '@food/core';
import { useEffect, useState } from 'react';
import { refreshRoute } from '@/lib/api/cache';

const FIRST_GUESS: TasteProfile = { ...mapDimensions(() => 3), cuisines: [], dietary: [] };

interface Draft {
  taste: TasteProfile;
  change: (part: Partial<TasteProfile>) => void;
  changed: boolean;
}

/** The diner's changes, laid over the stored profile, which is read afresh and may change beneath. */
export function useTasteDraft(stored: TasteProfile | null): Draft {
  const base = stored ?? FIRST_GUESS;
  const [changes, setChanges] = useState<Partial<TasteProfile>>({});
  const [dropped, setDropped] = useState<DietaryFlag[]>([]);
  useEffect(() => void refreshRoute(api.getMe), []);

  const kept = base.dietary.filter((need) => !dropped.includes(need));
  const dietary = [...new Set([...(changes.dietary ?? []), ...kept])];
  const taste = { ...base, ...changes, dietary };
  const change = (part: Partial<TasteProfile>): void => {
    const chosen = part.dietary;
    if (chosen) setDropped([...dropped, ...dietary].filter((need) => !chosen.includes(need)));
    setChanges((old) => ({ ...old, ...part }));
  };
  return { taste, change, changed: JSON.stringify(taste) !== JSON.stringify(base) };
}
