import { creditFor, DAILY_POINT_CAP, TEXT_LIMITS, textLength } from '@food/core';
import type { ReactElement } from 'react';
import { Card, Field, FieldNote, Notice, Tag } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { usePointsSpent } from '@/lib/outbox';
import { ReviewPhotoField } from './ReviewPhotoField';
import { StarPicker, starsLabel } from './StarPicker';
import { TasteSteps } from './TasteSteps';
import type { ReviewDraft } from './useReviewDraft';

function textHint({ value, exists }: ReviewDraft): string {
  const length = textLength(value.text);
  const count = TEXT_LIMITS.review.min - length;
  const needed =
    count > 0 && t(length === 0 ? 'reviews.write.minimum' : 'reviews.write.toGo', { count });
  return joinFacts(needed, exists && t('reviews.write.draftSaved'));
}

/** What publishing will really earn, after today's points and those that wait to be sent. */
function PointsHint({ draft }: { draft: ReviewDraft }): ReactElement {
  const spent = usePointsSpent(draft.publishing);
  if (draft.editing || !draft.checked) {
    return (
      <Notice tone="grey" icon="edit-3">
        {t(draft.editing ? 'reviews.write.replaces' : 'reviews.write.unchecked')}
      </Notice>
    );
  }
  const { points, capped } = creditFor('review', spent);
  const amounts = { count: points, cap: DAILY_POINT_CAP };
  const earns = t(capped ? 'reviews.write.earnsCapped' : 'reviews.write.earns', amounts);
  return (
    <Notice tone={capped ? 'peach' : 'mint'} icon="award">
      {points === 0 ? t('reviews.write.earnsNone', amounts) : earns}
    </Notice>
  );
}

export function ReviewFields({
  draft,
  ofDish,
}: {
  draft: ReviewDraft;
  ofDish: boolean;
}): ReactElement {
  const { stars, text, tasteTags } = draft.value;
  const errors = draft.refusal?.fields ?? {};
  return (
    <>
      <Card className="items-center gap-1.5 py-3">
        <StarPicker value={stars} onChange={(chosen) => draft.update({ stars: chosen })} />
        {errors.stars ? (
          <FieldNote error={errors.stars} />
        ) : (
          <Tag
            tone={stars > 0 ? 'mint' : 'grey'}
            label={stars > 0 ? starsLabel(stars) : t('reviews.rate.prompt')}
          />
        )}
      </Card>
      <Card>
        <Field
          multiline
          label={t('reviews.write.text')}
          placeholder={t(ofDish ? 'reviews.write.dishPrompt' : 'reviews.write.venuePrompt')}
          value={text}
          onChangeText={(typed) => draft.update({ text: typed })}
          limit={TEXT_LIMITS.review}
          hint={textHint(draft)}
          error={errors.text}
        />
      </Card>
      {ofDish && (
        <TasteSteps
          tags={tasteTags}
          onChange={(tags) => draft.update({ tasteTags: tags })}
          error={errors.tasteTags}
        />
      )}
      <ReviewPhotoField draft={draft} />
      <PointsHint draft={draft} />
    </>
  );
}
