import { api } from '@food/core';
import type { ReactElement } from 'react';
import { BarredPerson } from '@/components/moderation/BarredPerson';
import { unblock } from '@/components/moderation/sanctions';
import { EmptyState, PagedList, Screen } from '@/components/shared';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';

export default function BlockedScreen(): ReactElement {
  const people = usePages(api.blockedPeople, {});
  return (
    <Screen scroll={false} title={t('moderation.blocked.title')}>
      <PagedList
        pages={people}
        keyOf={(person) => person.id}
        renderItem={(person) => (
          <BarredPerson person={person} action={t('moderation.blocked.unblock')} lift={unblock} />
        )}
        empty={
          <EmptyState
            icon="slash"
            title={t('moderation.blocked.empty')}
            hint={t('moderation.blocked.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
