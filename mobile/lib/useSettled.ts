import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** Typed text as it stood at the last pause, so that a search is not sent for every letter. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
