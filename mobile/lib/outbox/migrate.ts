import { z } from '@food/core';
import { actionOf } from './actions';
import { about, unsent, VERSION, type Label, type Unsent } from './schema';

// Version 1 carried no number. It named a write by its route, and a draft's form by its screen.
const labelV1 = z.looseObject({
  kind: z.enum(['post', 'review', 'rating']),
  title: z.string(),
  origin: z.object({ params: about.optional() }).nullish(),
});

const value = z.looseObject({});

const itemV1 = labelV1.extend({
  draft: z.object({ key: z.string(), value }).optional(),
  earns: z.boolean(),
  endpoint: z.object({ method: z.string(), path: z.string() }),
  input: z.looseObject({ body: z.looseObject({}).optional() }),
  photos: z.array(z.looseObject({ name: z.string() })),
});

const unsentV1 = z.object({
  drafts: z.record(z.string(), z.looseObject({ value, returned: labelV1.optional() })),
  queue: z.array(itemV1),
});

function labelFromV1({ kind, title, origin }: z.output<typeof labelV1>): Label {
  const review = origin?.params?.dishId ? 'reviewDish' : 'reviewVenue';
  return { action: kind === 'post' ? 'createPost' : review, title, about: origin?.params };
}

/** A review's draft did not record which review it edits, so its form asks before replacing one. */
function valueFromV1(key: string, saved: object): object {
  return key.startsWith('review:') ? { ...saved, replaces: null } : saved;
}

function itemFromV1(item: z.output<typeof itemV1>): object {
  const { kind, earns, endpoint, input, photos, draft } = item;
  const body = input.body && {
    ...input.body,
    ...(kind === 'post' && { photoPaths: photos.map(({ name }) => name) }),
    // A review that earned was written as a first one, perhaps unaware of an earlier one.
    ...(kind === 'review' && earns && { replaces: null }),
  };
  return {
    ...item,
    ...labelFromV1(item),
    action: actionOf(endpoint),
    earns: earns ? [kind] : [],
    input: { ...input, body },
    draft: draft && { key: draft.key, value: valueFromV1(draft.key, draft.value) },
    mayBeSent: photos.every((photo) => 'mediaPath' in photo),
  };
}

function fromV1(stored: unknown): object {
  const { drafts, queue } = unsentV1.parse(stored);
  return {
    drafts: Object.fromEntries(
      Object.entries(drafts).map(([key, { returned, ...draft }]) => [
        key,
        {
          ...draft,
          value: valueFromV1(key, draft.value),
          returned: returned && labelFromV1(returned),
        },
      ]),
    ),
    queue: queue.map(itemFromV1),
  };
}

/** The step from each version to the next, starting at 1. */
const STEPS = [fromV1];

const versioned = z.object({ version: z.int().min(1).max(VERSION).default(1) });

function migrate(stored: unknown): Unsent {
  const { version } = versioned.parse(stored);
  return unsent.parse(
    STEPS.slice(version - 1).reduce<unknown>((value, step) => step(value), stored),
  );
}

const whole = z.looseObject({
  drafts: z.record(z.string(), z.unknown()),
  queue: z.array(z.unknown()),
});

/** A stored value for each draft and each item, so that one bad one does not take the rest along. */
export function piecesOf(stored: unknown): unknown[] {
  const { data } = whole.safeParse(stored);
  if (!data) return [stored];
  const empty = { ...data, drafts: {}, queue: [] };
  return [
    ...Object.entries(data.drafts).map(([key, draft]) => ({ ...empty, drafts: { [key]: draft } })),
    ...data.queue.map((item) => ({ ...empty, queue: [item] })),
  ];
}

/** What any version of the app stored, in today's form, or `null` where it cannot be read. */
export function readPiece(piece: unknown): Unsent | null {
  try {
    return migrate(piece);
  } catch {
    return null;
  }
}
