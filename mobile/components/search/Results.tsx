import { api } from '@food/core';
import type { ReactElement } from 'react';
import { DishRow } from '@/components/match/DishRow';
import { VenueRow } from '@/components/match/VenueRow';
import { PersonRow } from '@/components/profile/PersonRow';
import { EmptyState, PagedList } from '@/components/shared';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { usePosition } from '@/lib/position';
import type { PlaceFilters } from './Filters';

interface Props {
  q: string;
  type: 'venue' | 'dish';
  filters: PlaceFilters;
  onClear: () => void;
}

function NoPlaces({ q, type, filters, onClear }: Props): ReactElement {
  const nav = useNav();
  // A filter may hide the place, so adding it is offered only without one.
  const filtered = Object.values(filters).some((filter) => filter !== undefined);
  const add = {
    label: t('search.add'),
    onPress: (): void => nav.navigate('AddVenue', { name: q }),
  };
  const clear = { label: t('search.clear'), onPress: onClear };
  return (
    <EmptyState
      icon={filtered ? 'filter' : 'search'}
      title={t('search.nothing')}
      hint={t(`search.nothingHint.${filtered ? 'filtered' : type}`)}
      action={filtered ? clear : type === 'venue' ? add : undefined}
    />
  );
}

export function PlaceResults(props: Props): ReactElement {
  const { q, type, filters } = props;
  const { city, cuisine, minMatch } = filters;
  const query = { q, type, cuisine, minMatch, cityId: city?.id, ...usePosition() };
  const pages = usePages(api.search, { query }, { keepPrevious: true });
  return (
    <PagedList
      // A new search starts at its top.
      key={JSON.stringify([q, filters])}
      pages={pages}
      keyOf={(item) => item.id}
      renderItem={(item) =>
        item.type === 'venue' ? <VenueRow venue={item} /> : <DishRow dish={item} />
      }
      empty={<NoPlaces {...props} />}
    />
  );
}

export function PeopleResults({ q }: { q: string }): ReactElement {
  const pages = usePages(api.searchPeople, { query: { q } }, { keepPrevious: true });
  return (
    <PagedList
      key={q}
      pages={pages}
      keyOf={(person) => person.id}
      renderItem={(person) => <PersonRow person={person} />}
      empty={
        <EmptyState
          icon="users"
          title={t('search.nothing')}
          hint={t('search.nothingHint.people')}
        />
      }
    />
  );
}
