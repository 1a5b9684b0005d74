import { artOf, type PlaceToTry } from '@food/core';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Bookmark } from '@/components/match/Bookmark';
import { DishDietNote } from '@/components/match/DietNotes';
import { MatchLabel } from '@/components/match/MatchBadge';
import { OpenLine } from '@/components/match/OpenLine';
import { cuisineWords, distanceWords, matchWords } from '@/components/match/words';
import { Card, CuisineArt, LinkButton, Photo, Tag, Text, Touch } from '@/components/shared';
import { Rail } from '@/components/shared/Rail';
import type { ReadState } from '@/components/shared/States';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { isOutside, WhyTrySheet } from './WhyTrySheet';

interface TileProps {
  place: PlaceToTry;
  /** Its estimate is low for its cuisine alone, which needs a word. */
  outside: boolean;
  /** The viewer's own estimate would be read as the table's. */
  forTable: boolean;
  low: boolean;
  onWhy: () => void;
}

/** A place without a cuisine is here only for serving no meat. */
function outsideWords({ cuisines, close }: PlaceToTry): string {
  if (cuisines.length === 0) return t('venue.guide.try.noCuisine');
  return t(close ? 'venue.guide.try.outsideClose' : 'venue.guide.try.outside');
}

function TryTile({ place, outside, forTable, low, onWhy }: TileProps): ReactElement {
  const nav = useNav();
  // The line must not say more than is known of every dish that is named.
  const leastKnown =
    place.typicalDishes.find(({ diet }) => Object.values(diet).includes('unknown')) ??
    place.typicalDishes.at(-1);
  const picture = low ? 'w-[120px]' : 'h-24';
  return (
    <Card padded={false} className={low ? 'w-[344px]' : 'w-48'}>
      <Touch
        onPress={() => nav.push('Venue', { id: place.id })}
        className={clsx('grow', low && 'min-h-24 flex-row')}
      >
        {place.photoPath ? (
          <Photo path={place.photoPath} className={picture} />
        ) : (
          <CuisineArt name={artOf(place)} size={48} className={clsx(picture, 'pt-8')} />
        )}
        <View className={clsx('px-3 pb-2.5 pt-2', low && 'flex-1')}>
          <Text variant="label" numberOfLines={1} className={clsx(low && 'pr-8')}>
            {place.name}
          </Text>
          <Text variant="caption" className={clsx(low && 'pr-8')}>
            {joinFacts(
              cuisineWords(place, 1),
              distanceWords(place),
              place.sample && t('common.sample'),
            )}
          </Text>
          {place.open === 'closed' && <OpenLine venue={place} />}
          <Text variant="tag" tone="brand" className="py-0.5">
            {t('venue.guide.try.askFor', { dishes: place.askFor.join(', ') })}
          </Text>
          {leastKnown && <DishDietNote dish={leastKnown} />}
          {outside && <Text variant="caption">{outsideWords(place)}</Text>}
        </View>
      </Touch>
      <Touch
        label={
          forTable
            ? t('venue.guide.try.whyThis', { name: place.name })
            : t('match.badge.opensWhy', { match: matchWords(place, true), name: place.name })
        }
        onPress={onWhy}
        className={clsx('absolute top-0 min-h-11 justify-center', low ? 'left-1' : 'left-2')}
      >
        {forTable ? <Tag label={t('tables.places.why')} /> : <MatchLabel onPicture item={place} />}
      </Touch>
      <Bookmark
        onPicture={!low}
        venue={place}
        className={clsx('absolute', low ? 'right-0 top-0' : 'right-1 top-1')}
      />
    </Card>
  );
}

interface Props {
  read: ReadState<{ items: PlaceToTry[] }>;
  /** The dishes were chosen for several diners. */
  forTable?: boolean;
  /** Beneath another rail, tiles lie on their side so that the list starts on the first screen. */
  low?: boolean;
}

/** Untasted places, each with what to ask for. */
export function TryRail({ read, forTable = false, low = false }: Props): ReactElement {
  const { taste } = useMe();
  const [asked, setAsked] = useState<PlaceToTry | null>(null);
  const [open, setOpen] = useState(false);
  const explain = (place: PlaceToTry | null): void => {
    setAsked(place);
    setOpen(true);
  };
  return (
    <>
      <Rail
        title={t('venue.guide.try.title')}
        action={<LinkButton label={t('venue.guide.try.whyThese')} onPress={() => explain(null)} />}
        read={read}
        renderItem={(place) => (
          <TryTile
            place={place}
            outside={!forTable && isOutside(place, taste)}
            forTable={forTable}
            low={low}
            onWhy={() => explain(place)}
          />
        )}
      />
      <WhyTrySheet
        places={read.data?.items ?? []}
        place={asked}
        forTable={forTable}
        visible={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
