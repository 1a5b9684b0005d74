import { api, type Sent, type Api } from '@food/core';
import type { ReactElement, ReactNode } from 'react';
import { DishRow } from '@/components/match/DishRow';
import { VenueRow } from '@/components/match/VenueRow';
import { distanceWords } from '@/components/match/words';
import { PersonRow } from '@/components/profile/PersonRow';
import { PagedList, Text } from '@/components/shared';
import { usePages } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

interface Props {
  query: Sent<Api['trendingPeople']>['query'];
  enabled: boolean;
  empty: ReactNode;
}

const PODIUM = 3;

function Rank({ index }: { index: number }): ReactElement {
  return (
    <Text
      variant="figure"
      tone={index < PODIUM ? 'brand' : 'ink-muted'}
      className="min-w-5 text-center"
    >
      {index + 1}
    </Text>
  );
}

function reviewers(count: number): string {
  return t('trending.reviewers', { count });
}

function PlacesChart({ query, enabled, empty }: Props): ReactElement {
  return (
    <PagedList
      pages={usePages(api.trendingPlaces, { query }, { enabled })}
      empty={empty}
      keyOf={(venue) => venue.id}
      renderItem={(venue, index) => (
        <VenueRow
          venue={venue}
          leading={<Rank index={index} />}
          detail={joinFacts(reviewers(venue.recentReviewers), distanceWords(venue))}
        />
      )}
    />
  );
}

function DishesChart({ query, enabled, empty }: Props): ReactElement {
  return (
    <PagedList
      pages={usePages(api.trendingDishes, { query }, { enabled })}
      empty={empty}
      keyOf={(dish) => dish.id}
      renderItem={(dish, index) => (
        <DishRow
          dish={dish}
          viral={dish.viral}
          leading={<Rank index={index} />}
          detail={joinFacts(dish.venue.name, reviewers(dish.recentReviewers))}
        />
      )}
    />
  );
}

function PeopleChart({ query, enabled, empty }: Props): ReactElement {
  return (
    <PagedList
      pages={usePages(api.trendingPeople, { query }, { enabled })}
      empty={empty}
      keyOf={(person) => person.id}
      renderItem={(person, index) => (
        <PersonRow
          person={person}
          leading={<Rank index={index} />}
          detail={t('trending.followers', { count: person.followersGained })}
        />
      )}
    />
  );
}

export const CHARTS = { places: PlacesChart, dishes: DishesChart, people: PeopleChart };
