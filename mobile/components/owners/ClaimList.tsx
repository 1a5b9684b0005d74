import type { Claim } from '@food/core';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { ReactElement } from 'react';
import { Card, LinkButton, SectionTitle, Tag, Text } from '@/components/shared';
import { formatDate, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

const REJECTION_SHOWN_DAYS = 30;

/** An approved claim shows as its venue instead. */
function isCurrent({ status, decidedAt }: Claim): boolean {
  if (decidedAt === null) return true;
  return status === 'rejected' && differenceInDays(new Date(), decidedAt) < REJECTION_SHOWN_DAYS;
}

/** Of claims that come newest first, each venue's last one, while it is news. */
export function currentClaims(claims: Claim[]): Claim[] {
  const isLast = (claim: Claim): boolean =>
    claim === claims.find(({ venue }) => venue.id === claim.venue.id);
  return claims.filter((claim) => isLast(claim) && isCurrent(claim));
}

interface Props {
  claims: Claim[];
  onMore: (() => void) | undefined;
}

export function ClaimList({ claims, onMore }: Props): ReactElement {
  const nav = useNav();
  return (
    <>
      {claims.length > 0 && <SectionTitle title={t('owners.dashboard.claims')} />}
      {claims.map(({ id, venue, status, createdAt }) => (
        <Card key={id} onPress={() => nav.push('Venue', { id: venue.id })} className="gap-1.5">
          <Text variant="name">{venue.name}</Text>
          <Text variant="caption">
            {joinFacts(venue.city, t('owners.claim.sentOn', { date: formatDate(createdAt) }))}
          </Text>
          <Tag
            tone={status === 'pending' ? 'peach' : 'danger'}
            icon={status === 'pending' ? 'clock' : 'x-circle'}
            label={t(`owners.claim.status.${status}`)}
          />
        </Card>
      ))}
      {onMore && <LinkButton label={t('owners.dashboard.olderClaims')} onPress={onMore} />}
    </>
  );
}
