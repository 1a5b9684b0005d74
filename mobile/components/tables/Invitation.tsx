import { api, type TableSummary } from '@food/core';
import type { ReactElement } from 'react';
import { Avatar, Button, Card, Notice, Screen, Text } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { needNames, tableFacts } from './words';

interface Props {
  table: TableSummary;
  inviteCode?: string;
}

/** A table before one is seated: what joining shows, and the step that is one's own to take. */
export function Invitation({ table, inviteCode }: Props): ReactElement {
  const nav = useNav();
  const me = useMe();
  const ask = useWrite(api.askToJoin);
  const accept = useWrite(api.giveSeat);
  const withdraw = useWrite(api.removeSeat, { refresh: 'later' });
  const seat = { params: { id: table.id, handle: me.id } };
  const name = table.host.displayName;
  const needs = me.taste?.dietary ?? [];
  const yours = needs.length > 0 ? t('tables.join.yourNeeds', { needs: needNames(needs) }) : '';

  const footer = inviteCode ? (
    <Button
      label={t('tables.join.ask')}
      busy={ask.pending}
      onPress={() => void ask.run({ body: { inviteCode } })}
    />
  ) : (
    <>
      {table.mySeat === 'invited' && (
        <Button
          label={t('tables.join.accept')}
          busy={accept.pending}
          onPress={() => void accept.run(seat)}
        />
      )}
      <Button
        variant="secondary"
        label={t(table.mySeat === 'invited' ? 'tables.join.decline' : 'tables.join.withdraw')}
        busy={withdraw.pending}
        onPress={() => void withdraw.run(seat).then(({ ok }) => ok && nav.goBack())}
      />
    </>
  );
  return (
    <Screen title={t('tables.title')} footer={footer}>
      <Card className="items-center gap-2 py-6">
        <Avatar person={table.host} size={64} />
        <Text variant="heading" className="text-center">
          {table.name}
        </Text>
        <Text className="text-center">{t('tables.join.lead', { name })}</Text>
        <Text variant="caption" className="text-center">
          {tableFacts(table)}
        </Text>
      </Card>
      {table.mySeat === 'asked' && (
        <Notice tone="peach" icon="clock">
          {t('tables.join.waiting', { name })}
        </Notice>
      )}
      <Notice icon="eye">{`${t('tables.join.privacy')} ${yours}`.trim()}</Notice>
    </Screen>
  );
}
