import type { Answer, Sent } from '@food/core';
import { useRef, useState } from 'react';
import type { Input } from '@/lib/api/client';
import type { LocalFile } from '@/lib/api/upload';
import { reportCrash } from '@/lib/crash';
import { t } from '@/lib/i18n';
import { keepPhoto, keptPhotoUri } from '@/lib/storage/photos';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';
import type { QueuedRoute } from './actions';
import { enqueue, type PublishOptions } from './publish';
import type { Refusal, SavedDraft } from './schema';
import type { Outcome } from './sender';
import { changeUnsent, useUnsent, withoutDraft } from './store';

export interface Draft<Value> {
  value: Value;
  photos: LocalFile[];
  /** One for each of `photos`, to put in any `photoPaths` of the body. */
  photoNames: string[];
  /** The index of the photo that the server would not take. */
  refusedPhoto: number | undefined;
  /** Something has been entered, now or earlier. */
  exists: boolean;
  /** Why the last try to publish it failed. */
  refusal: Refusal | null;
  publishing: boolean;
  update: (change: Partial<Value>) => void;
  /** `place` gets their names, for a value that says where each belongs. Both are saved as one. */
  setPhotos: (
    photos: LocalFile[],
    place?: (names: string[], value: Value) => Partial<Value>,
  ) => Promise<void>;
  discard: () => void;
  /** Takes over the draft of another key, unless there is one here already. */
  takeFrom: (otherKey: string) => void;
  publish: <R extends QueuedRoute>(
    route: R,
    input: Sent<R>,
    options: PublishOptions,
  ) => Promise<Outcome<Answer<R>>>;
}

function warnNotSaved(error: unknown): void {
  reportCrash(error);
  showToast(t('offline.errors.notSaved'));
}

export function discardDraft(accountId: string, key: string): void {
  changeUnsent(accountId, (unsent) => ({ drafts: withoutDraft(unsent, key) })).catch(warnNotSaved);
}

/** Editing a field answers what was said about it. */
function afterEditing(fields: string[], refusal: Refusal | undefined): Refusal | undefined {
  const left = Object.entries(refusal?.fields ?? {}).filter(
    ([field]) => !fields.includes(field) && !fields.includes(field.replace(/(Id|Name|\.\d+)$/, '')),
  );
  return left[0] && { ...refusal, message: left[0][1], fields: Object.fromEntries(left) };
}

/** The values of the drafts whose keys start with `prefix`, by the rest of the key. */
export function useDraftsUnder<Value extends object>(prefix: string): Record<string, Value> {
  const drafts = useUnsent((unsent) => unsent.drafts);
  return Object.fromEntries(
    Object.entries(drafts)
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, { value }]) => [key.slice(prefix.length), value as Value]),
  );
}

/** A form's content, saved for this account with every change. */
export function useDraft<Value extends object>(key: string, blank: Value): Draft<Value> {
  const accountId = useMe().id;
  const saved = useUnsent((unsent) => unsent.drafts[key]);
  // Publishing moves the draft to the queue, and the form goes on showing it while it waits.
  const [leaving, setLeaving] = useState<SavedDraft | null>(null);
  const underWay = useRef<Promise<Outcome> | null>(null);
  const shown = leaving ?? saved;

  const current = (): SavedDraft =>
    useUnsent.getState().drafts[key] ?? { value: { ...blank } as SavedDraft['value'], photos: [] };
  const save = (change: Partial<SavedDraft>): Promise<void> =>
    changeUnsent(accountId, ({ drafts }) => ({
      drafts: { ...drafts, [key]: { ...current(), ...change } },
    })).catch(warnNotSaved);

  const setPhotos: Draft<Value>['setPhotos'] = async (photos, place) => {
    if (underWay.current) return;
    const nameOf = async ({ uri }: LocalFile): Promise<string> =>
      current().photos.find((name) => keptPhotoUri(accountId, name) === uri) ??
      keepPhoto(accountId, uri);
    await Promise.all(photos.map(nameOf)).then((names) => {
      const { value, refusal } = current();
      const change = place?.(names, { ...blank, ...value }) ?? {};
      return save({
        photos: names,
        value: { ...value, ...change },
        refusal: afterEditing(['photoPaths', 'file', ...Object.keys(change)], refusal),
      });
    }, warnNotSaved);
  };

  const send = async (
    route: QueuedRoute,
    input: Input,
    options: PublishOptions,
  ): Promise<Outcome> => {
    const draft = { ...current(), refusal: undefined };
    setLeaving(draft);
    const outcome = await enqueue(route, input, options, { ...draft, key });
    if (outcome.status === 'refused') {
      const { message, fields } = outcome.error;
      await save({ refusal: { message, fields, photo: outcome.photo } });
    }
    underWay.current = null;
    setLeaving(null);
    return outcome;
  };

  const photoNames = shown?.photos ?? [];
  const refusedPhoto = photoNames.findIndex((name) => name === shown?.refusal?.photo);
  return {
    value: { ...blank, ...shown?.value },
    photos: photoNames.map((name) => ({ uri: keptPhotoUri(accountId, name) })),
    photoNames,
    refusedPhoto: refusedPhoto < 0 ? undefined : refusedPhoto,
    exists: shown !== undefined,
    refusal: shown?.refusal ?? null,
    publishing: leaving !== null,
    update: (change) => {
      if (underWay.current) return;
      const { value, refusal } = current();
      void save({
        value: { ...value, ...change },
        refusal: afterEditing(Object.keys(change), refusal),
      });
    },
    setPhotos,
    discard: () => discardDraft(accountId, key),
    takeFrom: (otherKey) => {
      changeUnsent(accountId, (unsent) => {
        const moving = unsent.drafts[otherKey];
        if (!moving || unsent.drafts[key]) return {};
        const moved = { value: moving.value, photos: moving.photos };
        return { drafts: { ...withoutDraft(unsent, otherKey), [key]: moved } };
      }).catch(warnNotSaved);
    },
    publish: (route, input, options) => {
      underWay.current ??= send(route, input, options);
      return underWay.current as Promise<Outcome<never>>;
    },
  };
}
