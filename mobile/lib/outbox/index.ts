export {
  pointsFor,
  usePending,
  usePendingPoints,
  usePointsSpent,
  type PendingItem,
} from './pending';
export { publish } from './publish';
export type { Outcome } from './sender';
export { resourceOf } from './schema';
export { discardDraft, useDraft, useDraftsUnder, type Draft } from './useDraft';
