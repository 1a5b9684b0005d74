import { nameKey, pathOf, POINT_KINDS, z, type Route } from '@food/core';
import { ACTION_NAMES, ACTIONS } from './actions';

/** Raise it, and add a step to `migrate.ts`, when what is stored would no longer fit this schema. */
export const VERSION = 2;

const fields = z.record(z.string(), z.unknown());

const refusal = z.object({
  message: z.string(),
  fields: z.record(z.string(), z.string()),
  /** The name of the photo that the server would not take. */
  photo: z.string().optional(),
});
export type Refusal = z.output<typeof refusal>;

/** The place or dish of a draft, which leads back to its form. */
export const about = z.object({
  venueId: z.string().optional(),
  dishId: z.string().optional(),
  dishName: z.string().optional(),
});
export type About = z.output<typeof about>;

const label = z.object({
  action: z.enum(ACTION_NAMES),
  title: z.string(),
  about: about.optional(),
});
export type Label = z.output<typeof label>;

const savedDraft = z.object({
  value: fields,
  /** Names in durable storage. */
  photos: z.array(z.string()),
  // The words outlive a note about them that cannot be read.
  refusal: refusal.optional().catch(undefined),
  /** Set on a draft that came back from the queue. */
  returned: label.optional().catch(undefined),
});
export type SavedDraft = z.output<typeof savedDraft>;

const queuedItem = label.extend({
  /** Also its idempotency key. */
  id: z.string(),
  earns: z.array(z.enum(POINT_KINDS)),
  /** Each `photoPaths` in the body, at any depth, holds names of `photos` until it is sent. */
  input: z.object({ params: fields.optional(), body: z.unknown().optional() }),
  photos: z.array(
    z.object({
      name: z.string(),
      uploadId: z.string().optional(),
      mediaPath: z.string().optional(),
    }),
  ),
  /** The draft that it was, and becomes again if it is refused. */
  draft: z.object({ key: z.string(), value: fields }).optional(),
  /** The write has left at least once, so the server may hold it. */
  mayBeSent: z.boolean().optional(),
  /** It kept failing. It waits for Retry, and later items pass it. */
  failure: z.string().optional(),
  /** A refused item stays, unsent, while it has no empty draft to return to. */
  refusal: refusal.optional(),
});
export type QueuedItem = z.output<typeof queuedItem>;

/** Saved as one value, so that an item is never both a draft and queued, or neither. */
export const unsent = z.object({
  drafts: z.record(z.string(), savedDraft),
  queue: z.array(queuedItem),
});
export type Unsent = z.output<typeof unsent>;

export function isWaiting(item: QueuedItem): boolean {
  return !item.refusal && item.failure === undefined;
}

/** What a PUT or a DELETE changes. Of two writes to one resource, the later counts. */
export function resourceOf(route: Route, { params, body }: QueuedItem['input']): string {
  const { dishName } = (body ?? {}) as About;
  return pathOf(route, params) + (dishName ? `#${nameKey(dishName)}` : '');
}

export function resourceOfItem({ id, action, input }: QueuedItem): string {
  const { route } = ACTIONS[action];
  return route.method === 'POST' ? id : resourceOf(route, input);
}
