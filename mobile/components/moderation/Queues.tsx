import { api } from '@food/core';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/shared';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';
import { BarredPerson } from './BarredPerson';
import { ClaimCase } from './ClaimCase';
import { ReportCase } from './ReportCase';
import { reinstate } from './sanctions';
import { SuggestionCase } from './SuggestionCase';

interface Props {
  empty: ReactElement;
}

const idOf = ({ id }: { id: string }): string => id;

// A list recycles its rows. The keys keep one case's open dialog from passing to the next.

function Reports({ empty }: Props): ReactElement {
  return (
    <PagedList
      pages={usePages(api.reportedItems, {})}
      keyOf={idOf}
      renderItem={(item) => <ReportCase key={item.id} item={item} />}
      empty={empty}
    />
  );
}

function Claims({ empty }: Props): ReactElement {
  return (
    <PagedList
      pages={usePages(api.pendingClaims, {})}
      keyOf={idOf}
      renderItem={(claim) => <ClaimCase key={claim.id} claim={claim} />}
      empty={empty}
    />
  );
}

function Suggestions({ empty }: Props): ReactElement {
  return (
    <PagedList
      pages={usePages(api.openSuggestions, {})}
      keyOf={idOf}
      renderItem={(suggestion) => <SuggestionCase key={suggestion.id} suggestion={suggestion} />}
      empty={empty}
    />
  );
}

function Suspended({ empty }: Props): ReactElement {
  const action = t('moderation.suspend.reinstate');
  return (
    <PagedList
      pages={usePages(api.suspendedPeople, {})}
      keyOf={idOf}
      renderItem={(person) => <BarredPerson person={person} action={action} lift={reinstate} />}
      empty={empty}
    />
  );
}

export const QUEUES = {
  reports: Reports,
  claims: Claims,
  suggestions: Suggestions,
  suspended: Suspended,
};
