import type { Answer, Route } from '@food/core';
import { t } from '@/lib/i18n';
import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import type { Input } from '@/lib/api/client';
import type { LocalFile } from '@/lib/api/upload';
import { reportCrash } from '@/lib/crash';
import { keepPhoto, keptPhotoUri } from '@/lib/storage/photos';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { enqueue, type Publishable, type PublishOptions } from './publish';
import type { Outcome } from './sender';
import { changeUnsent, useUnsent, withoutDraft, type Refusal, type SavedDraft } from './store';

export interface Draft<Value> {
  value: Value;
  photos: LocalFile[];
  /** Something has been entered, now or earlier. */
  exists: boolean;
  /** Why the last try to publish it failed. */
  refusal: Refusal | null;
  publishing: boolean;
  update: (change: Partial<Value>) => void;
  setPhotos: (photos: LocalFile[]) => Promise<void>;
  discard: () => void;
  /** Files it under another key, unless that key has a draft already. */
  moveTo: (otherKey: string) => void;
  publish: <R extends Route>(
    route: R,
    input: Publishable<R>,
    options: PublishOptions,
  ) => Promise<Outcome<Answer<R>>>;
}

function warnNotSaved(error: unknown): void {
  reportCrash(error);
  showToast(t('offline.errors.notSaved'));
}

/** Editing a field answers what was said about it. */
function afterEditing(fields: string[], refusal: Refusal | undefined): Refusal | undefined {
  const left = Object.entries(refusal?.fields ?? {}).filter(
    ([field]) => !fields.some((edited) => field === edited || field === `${edited}Id`),
  );
  return left[0] && { message: left[0][1], fields: Object.fromEntries(left) };
}

/** A form's content, saved for this account with every change. */
export function useDraft<Value extends object>(key: string, blank: Value): Draft<Value> {
  const accountId = useMe().id;
  const screen = useContext(NavigationRouteContext);
  const saved = useUnsent((unsent) => unsent.drafts[key]);
  // Publishing moves the draft to the queue, and the form goes on showing it while it waits.
  const [leaving, setLeaving] = useState<SavedDraft | null>(null);
  const underWay = useRef<Promise<Outcome> | null>(null);
  const shown = leaving ?? saved;

  const current = (): SavedDraft =>
    useUnsent.getState().drafts[key] ?? { value: blank, photos: [] };
  const save = (change: Partial<SavedDraft>): Promise<void> =>
    changeUnsent(accountId, ({ drafts }) => ({
      drafts: { ...drafts, [key]: { ...current(), ...change } },
    })).catch(warnNotSaved);

  const setPhotos = async (photos: LocalFile[]): Promise<void> => {
    if (underWay.current) return;
    const nameOf = async ({ uri }: LocalFile): Promise<string> =>
      current().photos.find((name) => keptPhotoUri(accountId, name) === uri) ??
      keepPhoto(accountId, uri);
    await Promise.all(photos.map(nameOf)).then(
      (names) => save({ photos: names, refusal: afterEditing(['photoPaths'], current().refusal) }),
      warnNotSaved,
    );
  };

  const send = async (route: Route, input: Input, options: PublishOptions): Promise<Outcome> => {
    const draft = { ...current(), refusal: undefined };
    setLeaving(draft);
    const origin = screen && { name: screen.name, params: screen.params };
    const outcome = await enqueue(route, input, options, { ...draft, key, origin });
    if (outcome.status === 'refused') {
      const { message, fields } = outcome.error;
      await save({ refusal: { message, fields } });
    }
    underWay.current = null;
    setLeaving(null);
    return outcome;
  };

  return {
    value: { ...blank, ...shown?.value },
    photos: (shown?.photos ?? []).map((name) => ({ uri: keptPhotoUri(accountId, name) })),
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
    discard: () => {
      changeUnsent(accountId, (unsent) => ({ drafts: withoutDraft(unsent, key) })).catch(
        warnNotSaved,
      );
    },
    moveTo: (otherKey) => {
      changeUnsent(accountId, (unsent) => {
        const moving = unsent.drafts[key];
        if (!moving || unsent.drafts[otherKey]) return {};
        const moved = { value: moving.value, photos: moving.photos };
        return { drafts: { ...withoutDraft(unsent, key), [otherKey]: moved } };
      }).catch(warnNotSaved);
    },
    publish: (route, input, options) => {
      underWay.current ??= send(route, input, options);
      return underWay.current as Promise<Outcome<never>>;
    },
  };
}
