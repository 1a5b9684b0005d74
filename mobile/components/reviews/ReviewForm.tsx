import { venueRef, type PublishedReview } from '@food/core';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import {
  afterOverlays,
  Button,
  EmptyState,
  FormProblem,
  Loading,
  Screen,
  Skeleton,
} from '@/components/shared';
import { useOnline, usePreview } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { ReviewFields } from './ReviewFields';
import { ReviewSubject } from './ReviewSubject';
import { paramsOf, useSummary, type TargetIds } from './target';
import { draftKeyOf, useReviewDraft } from './useReviewDraft';

interface Props {
  target: TargetIds;
  onRetarget: (target: TargetIds) => void;
  onPublished: (review: PublishedReview) => void;
}

function FormSkeleton(): ReactElement {
  return (
    <Loading>
      <Skeleton className="h-24 rounded-card" />
      <Skeleton className="h-28 rounded-card" />
      <Skeleton className="h-48 rounded-card" />
    </Loading>
  );
}

export function ReviewForm({ target, onRetarget, onPublished }: Props): ReactElement {
  const nav = useNav();
  const online = useOnline();
  const scroller = useRef<ScrollView>(null);
  const { data: summary, loading, error } = useSummary(target);
  const venueId = target.venueId ?? summary?.venue.id;
  // Without a connection, the names come from the screens that led here.
  const seenVenue = usePreview(venueRef, { id: venueId });
  const seenTarget = usePreview(venueRef, paramsOf(target));
  const venueName = (summary?.venue ?? seenVenue)?.name ?? t('reviews.write.thisPlace');
  const dishName = (summary?.dish ?? seenTarget)?.name ?? t('reviews.write.chooseDish');
  const name = target.dishId ? dishName : venueName;
  const draft = useReviewDraft({ ...target, name }, summary);
  const { refusal } = draft;

  const send = async (): Promise<void> => {
    const outcome = await draft.send();
    if (outcome.status === 'sent') onPublished(outcome.answer);
    if (outcome.status === 'queued' && nav.isFocused()) nav.goBack();
    if (outcome.status !== 'refused') return;
    const onlyTags = Object.keys(outcome.error.fields).join() === 'tasteTags';
    if (onlyTags) scroller.current?.scrollToEnd();
    else scroller.current?.scrollTo({ y: 0 });
  };

  const retarget = (next: TargetIds): void => {
    if (draft.publishing) return;
    afterOverlays(() => {
      // What was typed follows the diner, unless it is an edit of another review.
      if (!draft.editing) draft.moveTo(draftKeyOf(next));
      onRetarget(next);
    });
  };

  const heading =
    (summary ?? seenTarget) ? t('reviews.write.title', { name }) : t('reviews.writeOne');
  const title = draft.editing ? t('reviews.write.editTitle') : heading;
  if (summary?.ownVenue) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="briefcase"
          title={t('reviews.write.ownVenue')}
          hint={t('reviews.write.ownVenueHint')}
        />
      </Screen>
    );
  }
  // An earlier review would fill the form, so an untouched form waits to hear of one.
  const waiting = loading && online && !draft.exists;
  const gone = error?.status === 404 ? error.message : undefined;
  return (
    <Screen
      title={title}
      scrollRef={scroller}
      footer={
        <Button
          label={t(draft.editing ? 'reviews.write.save' : 'reviews.write.publish')}
          busy={draft.publishing}
          disabled={waiting}
          onPress={() => void send()}
        />
      }
    >
      {waiting ? (
        <FormSkeleton />
      ) : (
        <>
          {venueId !== undefined && (
            <ReviewSubject
              venue={{ id: venueId, name: venueName }}
              dishName={target.dishId ? dishName : null}
              error={refusal?.fields.dishId ?? gone}
              onChange={(dishId) => retarget({ venueId, dishId })}
            />
          )}
          {refusal && Object.keys(refusal.fields).length === 0 && refusal.message !== gone && (
            <FormProblem form={{ problem: refusal.message }} />
          )}
          {venueId === undefined && <FormProblem form={{ problem: gone }} />}
          <ReviewFields draft={draft} ofDish={Boolean(target.dishId)} />
        </>
      )}
    </Screen>
  );
}
