import { api } from '@food/core';
import { useEffect, type ReactElement } from 'react';
import { EmptyState, Loaded, Screen, Skeleton, SkeletonRows } from '@/components/shared';
import { Invitation } from '@/components/tables/Invitation';
import { OwnTables } from '@/components/tables/OwnTables';
import { SeatedTable } from '@/components/tables/SeatedTable';
import { useRead, type Read } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';

/** Others join, vote and choose while the screen is open. */
const REFRESH_MS = 4000;

function Unopened({ read, hint }: { read: Read<unknown>; hint: string }): ReactElement {
  const nav = useNav();
  const skeleton = (
    <>
      <Skeleton className="mb-3 h-28 rounded-card" />
      <SkeletonRows />
    </>
  );
  return (
    <Screen title={t('tables.title')}>
      {read.error && !read.error.temporary ? (
        <EmptyState
          icon="users"
          title={t('tables.gone.title')}
          hint={hint}
          action={{ label: t('tables.gone.action'), onPress: () => nav.replace('Table') }}
        />
      ) : (
        <Loaded read={read} skeleton={skeleton}>
          {() => skeleton}
        </Loaded>
      )}
    </Screen>
  );
}

function ById({ id }: { id: string }): ReactElement {
  const read = useRead(api.getTable, { params: { id } }, { refreshEveryMs: REFRESH_MS });
  if (!read.data) return <Unopened read={read} hint={t('tables.gone.hint')} />;
  if (read.data.mySeat !== 'seated') return <Invitation table={read.data} />;
  return <SeatedTable table={read.data} />;
}

function ByLink({ inviteCode }: { inviteCode: string }): ReactElement {
  const nav = useNav();
  const read = useRead(api.previewTable, { query: { inviteCode } });
  const id = read.data?.mySeat ? read.data.id : undefined;
  // From here on the link may be renewed without losing the table.
  useEffect(() => {
    if (id) nav.setParams({ id, join: undefined });
  }, [id, nav]);
  if (!read.data || id) return <Unopened read={read} hint={t('tables.gone.linkHint')} />;
  return <Invitation table={read.data} inviteCode={inviteCode} />;
}

export default function TableScreen(): ReactElement {
  const { id, join, start, invite } = useParams('Table');
  if (join) return <ByLink key={join} inviteCode={join} />;
  if (id) return <ById key={id} id={id} />;
  return <OwnTables starting={start !== undefined} invite={invite} />;
}
