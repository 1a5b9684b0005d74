import { api, type VenueDetail } from '@food/core';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState, Loaded, Screen, SkeletonRows } from '@/components/shared';
import { useRead, type Read } from '@/lib/api';
import { t } from '@/lib/i18n';
import { usePosition } from '@/lib/position';
import { useMe } from '@/stores/session';

/** With the position, as the venue's own screen asks, so that both share one answer. */
export function useVenue(id: string | undefined): Read<VenueDetail> {
  const input = { params: { id: id ?? '' }, query: { ...usePosition() } };
  return useRead(api.getVenue, input, { enabled: id !== undefined });
}

export function NotYours(): ReactElement {
  return (
    <EmptyState
      icon="lock"
      title={t('owners.manage.notYours')}
      hint={t('owners.manage.notYoursHint')}
    />
  );
}

interface Props<Data> {
  title: string;
  read: Read<Data>;
  /** Lets in someone who is neither the owner nor a moderator. */
  allowed?: boolean;
  /** The whole screen, for someone who may edit what has loaded. */
  children: (data: Data) => ReactNode;
}

/** Stands in for an editing screen while its subject loads, fails, or is someone else's. */
export function Editing<Data extends object>({
  title,
  read,
  allowed,
  children,
}: Props<Data>): ReactNode {
  const moderates = useMe().role === 'moderator';
  const { data } = read;
  const foreign = data && 'ownedByMe' in data && !data.ownedByMe && !moderates && !allowed;
  if (data && !foreign) return children(data);
  return (
    <Screen title={title}>
      {foreign || read.error?.status === 403 ? (
        <NotYours />
      ) : (
        <Loaded read={read} skeleton={<SkeletonRows count={3} />}>
          {() => null}
        </Loaded>
      )}
    </Screen>
  );
}
