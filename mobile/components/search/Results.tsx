import { api, type Sent } from '@food/core';
import type { ReactElement } from 'react';
import { DishRow } from '@/components/match/DishRow';
import { VenueRow } from '@/components/match/VenueRow';
import { PersonRow } from '@/components/profile/PersonRow';
import { EmptyState, PagedList } from '@/components/shared';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

export function PlaceResults({ query }: Sent<typeof api.search>): ReactElement {
  const nav = useNav();
  const pages = usePages(api.search, { query }, { keepPrevious: true });
  const add = {
    label: t('search.add'),
    onPress: (): void => nav.navigate('AddVenue', { name: query.q }),
  };
  return (
    <PagedList
      pages={pages}
      keyOf={(item) => item.id}
      renderItem={(item) =>
        item.type === 'venue' ? <VenueRow venue={item} /> : <DishRow dish={item} />
      }
      empty={
        <EmptyState
          icon="search"
          title={t('search.nothing')}
          hint={t('search.nothingHint')}
          action={query.type === 'venue' ? add : undefined}
        />
      }
    />
  );
}

export function PeopleResults({ q }: { q: string }): ReactElement {
  const pages = usePages(api.searchPeople, { query: { q } }, { keepPrevious: true });
  return (
    <PagedList
      pages={pages}
      keyOf={(person) => person.id}
      renderItem={(person) => <PersonRow person={person} />}
      empty={<EmptyState icon="users" title={t('search.nothing')} hint={t('search.nobodyHint')} />}
    />
  );
}
