import type { PublishedReview } from '@food/core';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { DiscardDraft } from '@/components/offline/DiscardDraft';
import {
  afterOverlays,
  Button,
  EmptyState,
  ErrorState,
  FormProblem,
  Loading,
  Notice,
  Screen,
  Skeleton,
} from '@/components/shared';
import { useOnline } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { ReplaceQuestion } from './ReplaceQuestion';
import { ReviewFields } from './ReviewFields';
import { ReviewSubject } from './ReviewSubject';
import { draftKeyOf, type ReviewTarget } from './target';
import { useReviewDraft } from './useReviewDraft';
import { useReviewSubject } from './useReviewSubject';

interface Props {
  target: ReviewTarget;
  /** The review whose Edit was pressed. */
  reviewId?: string;
  /** The key of the draft that the diner was writing before choosing this target. */
  carriedFrom?: string;
  onRetarget: (target: ReviewTarget, draftKey?: string) => void;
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

export function ReviewForm(props: Props): ReactElement {
  const { target, reviewId, carriedFrom, onRetarget, onPublished } = props;
  const nav = useNav();
  const online = useOnline();
  const scroller = useRef<ScrollView>(null);
  const subject = useReviewSubject(target, reviewId);
  const { summary, venue, dishName, stored } = subject;
  const draft = useReviewDraft(draftKeyOf(target), subject);
  const { refusal, unseen } = draft;

  // An earlier review would fill the form, so an untouched form waits to hear of one.
  const waiting = summary.loading && online && !draft.exists && !draft.editing;
  // What was typed follows the diner, but never onto a review that they have written already.
  const opened = useRef(false);
  useLayoutEffect(() => {
    if (waiting || opened.current) return;
    opened.current = true;
    if (carriedFrom && !draft.editing) draft.takeFrom(carriedFrom);
  });

  const send = async (): Promise<void> => {
    const outcome = await draft.send();
    if (outcome.status === 'sent') onPublished(outcome.answer);
    if (outcome.status === 'queued' && nav.isFocused()) nav.goBack();
    if (outcome.status !== 'refused') return;
    const [firstField = ''] = Object.keys(outcome.error.fields);
    if (['tasteTags', 'photoPaths', 'file'].includes(firstField)) scroller.current?.scrollToEnd();
    else scroller.current?.scrollTo({ y: 0 });
  };

  const retarget = (next: ReviewTarget): void => {
    if (draft.publishing || draftKeyOf(next) === draftKeyOf(target)) return;
    const isNew = draft.exists && !draft.value.replaces;
    afterOverlays(() => onRetarget(next, isNew ? draftKeyOf(target) : carriedFrom));
  };

  const heading = subject.named
    ? t('reviews.write.title', { name: subject.name })
    : t('reviews.writeOne');
  const title = draft.editing || reviewId ? t('reviews.write.editTitle') : heading;
  const closed = summary.data?.ownVenue
    ? 'ownVenue'
    : stored?.removed && draft.editing && 'removed';
  if (closed) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={closed === 'removed' ? 'eye-off' : 'briefcase'}
          title={t(`reviews.write.${closed}`)}
          hint={t(`reviews.write.${closed}Hint`)}
        />
      </Screen>
    );
  }
  if (reviewId && stored === undefined && !draft.exists && !draft.editing && !waiting) {
    return (
      <Screen title={title}>
        <ErrorState message={summary.error?.message} onRetry={summary.refresh} />
      </Screen>
    );
  }
  const gone = summary.error?.status === 404 ? summary.error.message : undefined;
  const general = refusal && Object.keys(refusal.fields).length === 0 && refusal.message !== gone;
  return (
    <Screen
      title={title}
      scrollRef={scroller}
      action={<DiscardDraft draft={draft} title={t('reviews.write.discardTitle')} />}
      footer={
        <Button
          label={t(draft.editing ? 'reviews.write.save' : 'reviews.write.publish')}
          busy={draft.publishing}
          disabled={waiting || unseen !== null}
          onPress={() => void send()}
        />
      }
    >
      {waiting ? (
        <FormSkeleton />
      ) : (
        <>
          {venue ? (
            <ReviewSubject
              venue={venue}
              dishName={dishName}
              error={refusal?.fields.dishId ?? refusal?.fields.dishName ?? gone}
              onChange={(dish) => retarget({ venueId: venue.id, ...dish })}
            />
          ) : (
            <FormProblem form={{ problem: gone }} />
          )}
          {unseen && (
            <ReplaceQuestion earlier={unseen} onReplace={draft.replace} onKeep={draft.discard} />
          )}
          {general && !unseen && <FormProblem form={{ problem: refusal.message }} />}
          {stored?.hidden && draft.editing && (
            <Notice tone="peach" icon="eye-off">
              {t('reviews.hidden')}
            </Notice>
          )}
          <ReviewFields draft={draft} ofDish={dishName !== null} />
        </>
      )}
    </Screen>
  );
}
