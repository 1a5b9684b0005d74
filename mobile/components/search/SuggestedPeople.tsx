import { api } from '@food/core';
import { useState, type ReactElement } from 'react';
import { PersonRow } from '@/components/profile/PersonRow';
import { ProfileLinkSheet } from '@/components/profile/ProfileLinkSheet';
import { Card, EmptyState, ListRow, PagedList, SectionTitle } from '@/components/shared';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useScope } from '@/lib/scope';

/** Find people, before a name is typed. */
export function SuggestedPeople(): ReactElement {
  const { query, ready, cityName: city } = useScope();
  const pages = usePages(api.suggestedPeople, { query }, { enabled: ready });
  const [showsCode, setShowsCode] = useState(false);
  const title = city ? t('lists.people.title', { city }) : t('lists.people.titleNear');
  const header = (
    <>
      <Card padded={false} className="px-4 py-1">
        <ListRow
          icon="maximize"
          title={t('lists.people.myCode')}
          hint={t('lists.people.myCodeHint')}
          onPress={() => setShowsCode(true)}
        />
      </Card>
      {pages.items.length > 0 && <SectionTitle title={title} />}
    </>
  );
  return (
    <>
      <PagedList
        pages={pages}
        keyOf={(person) => person.id}
        renderItem={(person) => <PersonRow person={person} />}
        header={header}
        empty={
          <EmptyState
            icon="users"
            title={t('search.people.begin')}
            hint={t('search.people.beginHint')}
          />
        }
      />
      <ProfileLinkSheet visible={showsCode} onClose={() => setShowsCode(false)} />
    </>
  );
}
