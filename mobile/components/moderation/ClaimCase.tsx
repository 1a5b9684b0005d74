import type { Claim } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AuthorLine } from '@/components/shared/AuthorLine';
import { Card, ListRow } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { Decision } from './Decision';
import { Evidence, SaveButton } from './Evidence';

export function ClaimCase({ claim }: { claim: Claim }): ReactElement {
  const { id, venue, claimant, proofPath, createdAt } = claim;
  const nav = useNav();
  const names = { handle: claimant.handle, venue: venue.name };
  return (
    <Card className="gap-3">
      <View className="-mt-2">
        <ListRow
          icon="map-pin"
          title={venue.name}
          hint={joinFacts(venue.address, venue.city)}
          onPress={() => nav.navigate('Venue', { id: venue.id })}
        />
        <AuthorLine of={{ author: claimant, createdAt }} />
      </View>
      {proofPath.endsWith('.pdf') ? (
        <SaveButton path={proofPath} label={t('moderation.evidence.pdf')} />
      ) : (
        <Evidence paths={[proofPath]} name={t('moderation.evidence.proof')} />
      )}
      <Decision
        kind="claim"
        id={id}
        own={claimant.id === useMe().id}
        effects={{
          approve: t('moderation.claim.approve', names),
          reject: t('moderation.claim.reject', names),
        }}
      />
    </Card>
  );
}
