import { api, dishRef, venueRef } from '@food/core';
import { useState } from 'react';
import { usePreview, useRead } from '@/lib/api';
import { useParams } from '@/lib/navigation';
import { useDraft, type Draft } from '@/lib/outbox';

interface Named {
  id: string;
  name: string;
}

interface Topic {
  venue: Named | null;
  /** Without an id, a dish that comes to exist with the post. */
  dish: { id?: string; name: string } | null;
}

type PostValues = Topic & { caption: string };

const BLANK: PostValues = { caption: '', venue: null, dish: null };

/** A draft keeps no match, which would go stale. */
export function named(item: Named | undefined): Named | null {
  return item ? { id: item.id, name: item.name } : null;
}

/** What "Post about it" was pressed on. */
function useOpenedOn(): Topic {
  const { venueId = '', dishId = '' } = useParams('Compose');
  const seenVenue = usePreview(venueRef, venueId ? { id: venueId } : {});
  const seenDish = usePreview(dishRef, dishId ? { id: dishId } : {});
  const enabled = venueId !== '' && (!seenVenue || (dishId !== '' && !seenDish));
  const { data } = useRead(api.getVenue, { params: { id: venueId } }, { enabled });
  return {
    venue: named(seenVenue ?? data),
    dish: named(seenDish ?? data?.dishes.find(({ id }) => id === dishId)),
  };
}

interface PostDraft extends Draft<PostValues> {
  /** It was there before the screen opened. */
  restored: boolean;
  /** The screen was opened on something that an earlier draft is not about. */
  offered: { name: string; accept: () => void } | null;
}

/** The saved draft. What the screen was opened on joins it with the first edit, not before. */
export function usePostDraft(): PostDraft {
  const draft = useDraft('post', BLANK);
  const openedOn = useOpenedOn();
  const [earlier, setEarlier] = useState(draft.exists ? draft.value : null);
  const topic = draft.value.venue ? {} : openedOn;
  const value = { ...draft.value, ...topic };
  const wanted = openedOn.dish ?? openedOn.venue;
  const differs = wanted && wanted.id !== (openedOn.dish ? value.dish : value.venue)?.id;
  const untouched = earlier?.venue?.id === value.venue?.id && earlier?.dish?.id === value.dish?.id;

  return {
    ...draft,
    value,
    restored: earlier !== null,
    offered:
      differs && earlier && untouched
        ? { name: wanted.name, accept: () => draft.update(openedOn) }
        : null,
    update: (change) => draft.update({ ...(openedOn.venue && topic), ...change }),
    setPhotos: (photos) => {
      if (openedOn.venue) draft.update(topic);
      return draft.setPhotos(photos);
    },
    discard: () => {
      setEarlier(null);
      draft.discard();
    },
  };
}
