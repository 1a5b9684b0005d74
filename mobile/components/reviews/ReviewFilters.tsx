import { REVIEW_ORDERS, type ReviewOrder, type ReviewSummary } from '@food/core';
import { useState, type ReactElement } from 'react';
import { Button, Pill, PillRow, Sheet, Text, ToggleRow } from '@/components/shared';
import { t } from '@/lib/i18n';
import { STAR_VALUES } from './StarPicker';

export interface ReviewChoice {
  sort: ReviewOrder;
  stars?: number;
  dishId?: string;
  placeOnly?: boolean;
  following?: boolean;
  withPhotos?: boolean;
}

const THE_PLACE = 'place';

export function filterCount({
  stars,
  dishId,
  placeOnly,
  following,
  withPhotos,
}: ReviewChoice): number {
  return [stars, dishId ?? placeOnly, following, withPhotos].filter(Boolean).length;
}

interface OptionsProps<Value> {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function Options<Value>({ title, options, value, onChange }: OptionsProps<Value>): ReactElement {
  return (
    <PillRow wrap single label={title}>
      {options.map((option) => (
        <Pill
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillRow>
  );
}

interface Props {
  dishes: ReviewSummary['reviewedDishes'];
  choice: ReviewChoice;
  onChange: (change: Partial<ReviewChoice>) => void;
}

function FilterFields({ dishes, choice, onChange }: Props): ReactElement {
  return (
    <>
      <ToggleRow
        label={t('reviews.filter.following')}
        value={Boolean(choice.following)}
        onChange={(following) => onChange({ following })}
      />
      <Text variant="label">{t('reviews.filter.stars')}</Text>
      <Options
        title={t('reviews.filter.stars')}
        options={[
          { value: undefined, label: t('reviews.filter.anyStars') },
          ...[...STAR_VALUES]
            .reverse()
            .map((count) => ({ value: count, label: t('reviews.stars', { count }) })),
        ]}
        value={choice.stars}
        onChange={(stars) => onChange({ stars })}
      />
      {(dishes.length > 0 || choice.placeOnly) && (
        <>
          <Text variant="label">{t('reviews.filter.dish')}</Text>
          <Options
            title={t('reviews.filter.dish')}
            options={[
              { value: undefined, label: t('reviews.filter.anyDish') },
              { value: THE_PLACE, label: t('reviews.filter.placeOnly') },
              ...dishes.map(({ id, name, reviewCount }) => ({
                value: id,
                label: t('reviews.filter.dishOption', { name, count: reviewCount }),
              })),
            ]}
            value={choice.placeOnly ? THE_PLACE : choice.dishId}
            onChange={(value) =>
              onChange(
                value === THE_PLACE
                  ? { dishId: undefined, placeOnly: true }
                  : { dishId: value, placeOnly: undefined },
              )
            }
          />
        </>
      )}
    </>
  );
}

/** One row: the order, "Photos", and the way to the other filters. */
export function ReviewFilters(props: Props): ReactElement {
  const { choice, onChange } = props;
  const [sheet, setSheet] = useState<'sort' | 'filters' | null>(null);
  const close = (): void => setSheet(null);
  const count = filterCount({ ...choice, withPhotos: false });
  const order = t(`reviews.sort.${choice.sort}`);
  return (
    <>
      <PillRow wrap label={t('reviews.filter.label')}>
        <Pill
          icon="chevron-down"
          label={order}
          aria-label={t('filters.changeOrder', { order })}
          onPress={() => setSheet('sort')}
        />
        <Pill
          label={t('reviews.filter.photos')}
          aria-label={t('reviews.filter.withPhotos')}
          selected={Boolean(choice.withPhotos)}
          onPress={() => onChange({ withPhotos: !choice.withPhotos })}
        />
        <Pill
          role="button"
          label={count > 0 ? t('filters.counted', { count }) : t('filters.title')}
          selected={count > 0}
          onPress={() => setSheet('filters')}
        />
      </PillRow>
      <Sheet visible={sheet === 'sort'} onClose={close} title={t('reviews.sort.label')}>
        <Options
          title={t('reviews.sort.label')}
          options={REVIEW_ORDERS.map((sort) => ({ value: sort, label: t(`reviews.sort.${sort}`) }))}
          value={choice.sort}
          onChange={(sort) => {
            close();
            onChange({ sort });
          }}
        />
      </Sheet>
      <Sheet
        visible={sheet === 'filters'}
        onClose={close}
        title={t('reviews.filter.label')}
        footer={<Button label={t('reviews.filter.show')} onPress={close} />}
      >
        <FilterFields {...props} />
      </Sheet>
    </>
  );
}
