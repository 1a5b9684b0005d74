import { api } from '@food/core';
import type { ReactElement } from 'react';
import { DinerMenu } from '@/components/profile/DinerMenu';
import { DinerPage } from '@/components/profile/DinerPage';
import { useDinerHandle } from '@/components/profile/useDinerHandle';
import { Screen } from '@/components/shared';
import { useRead } from '@/lib/api';
import { useParams } from '@/lib/navigation';
import { useMe } from '@/stores/session';

export default function DinerScreen(): ReactElement {
  const params = useParams('Diner');
  const linked = useDinerHandle(params.handle);
  const read = useRead(api.getProfile, { params: { handle: linked } });
  const me = useMe();
  // The link may hold a handle that the viewer has given up.
  const handle = read.data?.id === me.id ? me.handle : linked;
  return (
    <Screen
      scroll={false}
      title={`@${read.data?.handle ?? handle}`}
      action={read.data && <DinerMenu profile={read.data} />}
    >
      <DinerPage
        key={`${handle} ${params.tab}`}
        handle={handle}
        read={read}
        initialTab={params.tab}
      />
    </Screen>
  );
}
