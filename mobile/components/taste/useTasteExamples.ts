import type { Cuisine, ExampleAnswer } from '@food/core';
import { useState } from 'react';

interface Examples {
  open: boolean;
  answers: ExampleAnswer[];
  /** Null until a finished round has set the sliders. */
  cuisines: Cuisine[] | null;
}

/** The choices between dishes. They outlast a look at the sliders, so that the diner can go on. */
export function useTasteExamples(): [Examples, (change: Partial<Examples>) => void] {
  const [examples, setExamples] = useState<Examples>({ open: false, answers: [], cuisines: null });
  return [examples, (change) => setExamples((old) => ({ ...old, ...change }))];
}
