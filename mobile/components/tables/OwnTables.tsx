import { api, type DiningTable, type TableSummary } from '@food/core';
import { useState, type ReactElement } from 'react';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  Tag,
} from '@/components/shared';
import { usePages, write } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { TableForm } from './TableForm';
import { tableFacts } from './words';

function TableRow({ table }: { table: TableSummary }): ReactElement {
  const nav = useNav();
  const { host, mySeat } = table;
  const others = host.id !== useMe().id && t('tables.own.hostedBy', { name: host.displayName });
  return (
    <Card padded={false} className="px-4 py-1">
      <ListRow
        title={table.name}
        hint={joinFacts(others, tableFacts(table))}
        leading={<Avatar person={host} />}
        aside={mySeat && mySeat !== 'seated' && <Tag label={t(`tables.own.${mySeat}`)} />}
        onPress={() => nav.push('Table', { id: table.id })}
      />
    </Card>
  );
}

interface Props {
  starting: boolean;
  /** The handle of someone to invite to the new table. */
  invite?: string;
}

export function OwnTables({ starting, invite }: Props): ReactElement {
  const nav = useNav();
  const tables = usePages(api.ownTables, {});
  const [open, setOpen] = useState(starting);
  const started = async ({ id }: DiningTable): Promise<void> => {
    nav.replace('Table', { id });
    if (!invite) return;
    // A refusal says to send the link instead.
    const { ok } = await write(api.giveSeat, { params: { id, handle: invite } });
    if (ok) showToast(t('tables.invite.sent', { name: `@${invite}` }));
  };
  return (
    <Screen
      title={t('tables.title')}
      scroll={false}
      footer={<Button icon="plus" label={t('tables.start')} onPress={() => setOpen(true)} />}
    >
      <PagedList
        pages={tables}
        keyOf={({ id }) => id}
        renderItem={(table) => <TableRow table={table} />}
        empty={<EmptyState icon="users" title={t('tables.own.empty')} hint={t('tables.pitch')} />}
      />
      <TableForm
        visible={open}
        onClose={() => setOpen(false)}
        onStarted={(table) => void started(table)}
      />
    </Screen>
  );
}
