export { usePending, usePendingPoints, type PendingItem } from './pending';
export { publish } from './publish';
export type { Outcome } from './sender';
export { resourceOf } from './schema';
export { discardDraft, useDraft, type Draft } from './useDraft';
