import { api, type TypicalDish, type VenueDetail } from '@food/core';
import type { ReactElement, ReactNode } from 'react';
import { cuisineNames } from '@/components/match/words';
import { Button, Divider, Loading, Skeleton, Text } from '@/components/shared';
import { PartFailed } from '@/components/shared/Rail';
import { useRead, useWrite } from '@/lib/api';
import { write } from '@/lib/api/writes';
import { t } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { TypicalRow } from './TypicalRow';

function TheyHaveIt({ venueId, dish }: { venueId: string; dish: TypicalDish }): ReactElement {
  const add = useWrite(api.addDish);
  const confirm = async (): Promise<void> => {
    const result = await add.run({ params: { id: venueId }, body: { name: dish.name } });
    if (!result.ok) return;
    const { id, name, added } = result.answer;
    const undo = {
      label: t('common.undo'),
      lasting: true,
      onPress: (): void => void write(api.deleteDish, { params: { id } }),
    };
    showToast(t('venue.guide.typical.added', { name }), added ? undo : undefined);
  };
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('venue.guide.typical.have')}
      aria-label={t('venue.guide.typical.haveLabel', { name: dish.name })}
      busy={add.pending}
      onPress={() => void confirm()}
    />
  );
}

/** Beneath a menu: what such places usually serve, while nobody has tasted this one. */
export function TypicalDishes({ venue }: { venue: VenueDetail }): ReactNode {
  const { taste } = useMe();
  const enabled = venue.match.estimate && !venue.hidden;
  const read = useRead(api.typicalDishes, { params: { id: venue.id } }, { enabled });
  const bare = venue.dishes.length === 0;
  const hint = bare && <Text tone="ink-muted">{t('match.venue.noDishes')}</Text>;
  if (!enabled || read.data?.dishes.length === 0) return hint;
  if (read.error) {
    return (
      <>
        {hint}
        <PartFailed message={t('venue.guide.typical.failed')} onRetry={read.refresh} />
      </>
    );
  }
  if (!read.data) {
    return (
      <Loading>
        <Skeleton className="h-28 rounded-control" />
      </Loading>
    );
  }
  const named = venue.cuisines.length === 1 && !venue.cuisinesGuessed && !venue.dietaryOnly;
  const intro = named
    ? t('venue.guide.typical.intro', { cuisine: cuisineNames(venue.cuisines) })
    : t('venue.guide.typical.introPlain');
  return (
    <>
      {!bare && (
        <>
          <Divider />
          <Text variant="label" role="heading">
            {t('venue.guide.typical.title')}
          </Text>
        </>
      )}
      <Text variant="caption">
        {bare ? `${t('venue.guide.typical.noneListed')} ${intro}` : intro}
      </Text>
      {read.data.dishes.map((dish) => (
        <TypicalRow key={dish.name} dish={dish} mine={taste}>
          <TheyHaveIt venueId={venue.id} dish={dish} />
        </TypicalRow>
      ))}
    </>
  );
}
