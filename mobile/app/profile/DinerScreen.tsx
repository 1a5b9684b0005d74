import { api } from '@food/core';
import type { ReactElement } from 'react';
import { DinerMenu } from '@/components/profile/DinerMenu';
import { DinerPage } from '@/components/profile/DinerPage';
import { useDinerHandle } from '@/components/profile/useDinerHandle';
import { Screen } from '@/components/shared';
import { useRead } from '@/lib/api';
import { useParams } from '@/lib/navigation';

export default function DinerScreen(): ReactElement {
  const params = useParams('Diner');
  const handle = useDinerHandle(params.handle);
  const read = useRead(api.getProfile, { params: { handle } });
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
