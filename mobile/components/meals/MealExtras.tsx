import { MAX_PHOTOS, TEXT_LIMITS } from '@food/core';
import type { ReactElement } from 'react';
import { PRICE_BANDS, priceWords } from '@/components/match/price';
import { Choice } from '@/components/places/Choice';
import { NoteField } from '@/components/profile/NoteField';
import { Card, Field, ToggleRow } from '@/components/shared';
import { t } from '@/lib/i18n';
import { isPosted } from './meal-form';
import type { MealDraft } from './useMealDraft';

interface Props {
  draft: MealDraft;
  problems: Record<string, string>;
}

/** What it cost, and whether to post the photos and recommend the place. */
export function MealExtras({ draft, problems }: Props): ReactElement {
  const { value, update, publishing } = draft;
  const place = draft.place.data;
  const photoCount = value.dishes.filter(({ photo }) => photo).length;
  const posted = isPosted(value);
  const recommended = !value.recommend && Boolean(place?.myRecommendation);
  const crowded = photoCount > MAX_PHOTOS ? t('meal.post.most', { max: MAX_PHOTOS }) : undefined;
  return (
    <>
      <Card className="py-3">
        <Choice<number | null>
          label={t('meal.price')}
          value={value.priceBand}
          options={PRICE_BANDS.map((band) => [band, priceWords(band, place?.country ?? '')])}
          onChange={(band) => update({ priceBand: band === value.priceBand ? null : band })}
        />
      </Card>
      <Card className="py-1">
        <ToggleRow
          label={t('meal.post.switch')}
          hint={photoCount === 0 ? t('meal.post.noPhoto') : crowded}
          value={posted}
          disabled={photoCount === 0}
          onChange={(post) => update({ post })}
        />
        {posted && (
          <Field
            multiline
            label={t('posts.compose.caption')}
            placeholder={t('posts.compose.captionHint')}
            value={value.caption}
            onChangeText={(caption) => update({ caption, post: true })}
            limit={TEXT_LIMITS.caption}
            error={problems.post}
            readOnly={publishing}
          />
        )}
        {posted && value.stars > 0 && (
          <ToggleRow
            label={t('meal.post.stars')}
            hint={t('meal.post.starsHint')}
            value={value.showStars}
            onChange={(showStars) => update({ showStars })}
          />
        )}
        <ToggleRow
          label={t('meal.recommend.switch')}
          hint={recommended ? t('meal.recommend.already') : undefined}
          value={value.recommend || recommended}
          disabled={recommended}
          onChange={(recommend) => update({ recommend })}
        />
        {value.recommend && (
          <NoteField
            value={value.note}
            onChangeText={(note) => update({ note, recommend: true })}
            error={problems.recommend ?? problems.note}
            readOnly={publishing}
            className="pb-3"
          />
        )}
      </Card>
    </>
  );
}
