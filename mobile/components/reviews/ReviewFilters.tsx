import { REVIEW_ORDERS, type ReviewOrder, type ReviewSummary } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Pill, PillRow, Sheet } from '@/components/shared';
import { t } from '@/lib/i18n';
import { STAR_VALUES } from './StarPicker';

export interface ReviewChoice {
  sort: ReviewOrder;
  stars?: number;
  dishId?: string;
  placeOnly?: boolean;
  following?: boolean;
}

const THE_PLACE = 'place';

interface MenuProps<Value> {
  title: string;
  /** What the pill and the first option say when nothing is filtered. */
  any: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function PillMenu<Value>({ title, any, options, value, onChange }: MenuProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (chosen: Value | undefined): void => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <Pill
        role="button"
        icon="chevron-down"
        label={options.find((option) => option.value === value)?.label ?? any}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} onClose={() => setOpen(false)} title={title}>
        <PillRow wrap single label={title}>
          {[{ value: undefined, label: any }, ...options].map((option) => (
            <Pill
              key={option.label}
              label={option.label}
              selected={option.value === value}
              onPress={() => choose(option.value)}
            />
          ))}
        </PillRow>
      </Sheet>
    </>
  );
}

interface Props {
  dishes: ReviewSummary['reviewedDishes'];
  choice: ReviewChoice;
  onChange: (change: Partial<ReviewChoice>) => void;
}

export function ReviewFilters({ dishes, choice, onChange }: Props): ReactElement {
  return (
    <View>
      <PillRow single label={t('reviews.sort.label')}>
        {REVIEW_ORDERS.filter((sort) => sort !== 'helpful').map((sort) => (
          <Pill
            key={sort}
            label={t(`reviews.sort.${sort}`)}
            selected={sort === choice.sort}
            onPress={() => onChange({ sort })}
          />
        ))}
      </PillRow>
      <PillRow label={t('reviews.filter.label')}>
        <Pill
          icon="users"
          label={t('reviews.filter.following')}
          selected={Boolean(choice.following)}
          onPress={() => onChange({ following: !choice.following })}
        />
        {(dishes.length > 0 || choice.placeOnly) && (
          <PillMenu
            title={t('reviews.filter.dish')}
            any={t('reviews.filter.anyDish')}
            options={[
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
        )}
        <PillMenu
          title={t('reviews.filter.stars')}
          any={t('reviews.filter.anyStars')}
          options={[...STAR_VALUES]
            .reverse()
            .map((count) => ({ value: count, label: t('reviews.stars', { count }) }))}
          value={choice.stars}
          onChange={(stars) => onChange({ stars })}
        />
      </PillRow>
    </View>
  );
}
