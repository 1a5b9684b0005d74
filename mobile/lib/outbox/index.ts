export { usePending, usePendingPoints, type PendingItem } from './pending';
export { publish, type PublishOptions } from './publish';
export type { Outcome } from './sender';
export type { Refusal } from './store';
export { useDraft, type Draft } from './useDraft';
