import { api, MAX_CUISINES, type Cuisine, type PlaceToTry, type TasteProfile } from '@food/core';
import type { ReactElement } from 'react';
import { cuisineNames } from '@/components/match/words';
import { afterOverlays, Button, Notice, Sheet, Text } from '@/components/shared';
import { write } from '@/lib/api/writes';
import { t } from '@/lib/i18n';
import { useMe, useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { TypicalRow } from './TypicalRow';

const MOST_OFFERED = 3;

export function isOutside({ cuisines }: PlaceToTry, taste: TasteProfile | null): boolean {
  return taste !== null && !cuisines.some((cuisine) => taste.cuisines.includes(cuisine));
}

async function changeCuisines(change: (cuisines: Cuisine[]) => Cuisine[]): Promise<boolean> {
  const taste = useSession.getState().me?.taste;
  if (!taste) return false;
  const body = { ...taste, cuisines: change(taste.cuisines), knownDietary: taste.dietary };
  return (await write(api.saveTaste, { body })).ok;
}

async function addCuisine(cuisine: Cuisine): Promise<void> {
  if (!(await changeCuisines((cuisines) => [...cuisines, cuisine]))) return;
  showToast(t('venue.guide.try.added', { cuisine: cuisineNames([cuisine]) }), {
    label: t('common.undo'),
    onPress: () => void changeCuisines((cuisines) => cuisines.filter((each) => each !== cuisine)),
  });
}

interface Props {
  /** The whole rail. */
  places: PlaceToTry[];
  /** The one whose badge was pressed. */
  place: PlaceToTry | null;
  forTable: boolean;
  visible: boolean;
  onClose: () => void;
}

export function WhyTrySheet({ places, place, forTable, ...sheet }: Props): ReactElement {
  const { taste } = useMe();
  const outside = (place ? [place] : places).filter((each) => !forTable && isOutside(each, taste));
  const offered = [...new Set(outside.flatMap(({ cuisines }) => cuisines.slice(0, 1)))];
  const full = (taste?.cuisines.length ?? 0) >= MAX_CUISINES;
  const audience = forTable ? 'Table' : '';
  return (
    <Sheet
      {...sheet}
      title={
        place ? t('venue.guide.try.whyThis', { name: place.name }) : t('venue.guide.try.whyThese')
      }
    >
      <Text>{t(`venue.guide.try.${place ? 'howThis' : 'how'}${audience}`)}</Text>
      {place?.typicalDishes.map((dish) => (
        <TypicalRow key={dish.name} dish={dish} mine={forTable ? null : taste} />
      ))}
      <Notice tone="grey" icon="info">
        <Text tone="ink-muted">{t('venue.guide.try.source')}</Text>
        {(forTable || Boolean(taste?.dietary.length)) && (
          <Text tone="ink-muted">{t('venue.guide.try.needs')}</Text>
        )}
      </Notice>
      <Text>{t('venue.guide.try.estimate')}</Text>
      {full && offered.length > 0 && (
        <Text tone="ink-muted">{t('venue.guide.try.full', { max: MAX_CUISINES })}</Text>
      )}
      {!full &&
        offered.slice(0, MOST_OFFERED).map((cuisine) => (
          <Button
            key={cuisine}
            variant="mint"
            size="small"
            icon="plus"
            label={t('venue.guide.try.add', { cuisine: cuisineNames([cuisine]) })}
            onPress={() => {
              sheet.onClose();
              afterOverlays(() => void addCuisine(cuisine));
            }}
          />
        ))}
    </Sheet>
  );
}
