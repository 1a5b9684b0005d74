import { api, MAX_TABLE_SIZE, type DiningTable, type Person } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  LinkButton,
  ListRow,
  Loaded,
  MoreFooter,
  Notice,
  SectionTitle,
  Sheet,
  Skeleton,
  Tag,
  Text,
} from '@/components/shared';
import { LinkWithCode } from '@/components/shared/LinkWithCode';
import { usePages, useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { linkTo } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';

/** A follower, or someone who asks, whom the host may be watching for with the code held out. */
function Candidate({ table, person }: { table: DiningTable; person: Person }): ReactElement {
  const give = useWrite(api.giveSeat);
  const name = person.displayName;
  const state = table.people.some(({ id }) => id === person.id)
    ? 'seated'
    : table.waiting.find((waiting) => waiting.person.id === person.id)?.state;
  const asks = state === 'asked';
  const aside =
    state === 'seated' || state === 'invited' ? (
      <Tag label={t(state === 'seated' ? 'tables.invite.seated' : 'tables.people.invited')} />
    ) : (
      <Button
        size="small"
        variant={asks ? 'primary' : 'mint'}
        label={t(asks ? 'tables.people.admit' : 'tables.invite.send')}
        aria-label={t(asks ? 'tables.people.admitName' : 'tables.invite.sendName', { name })}
        busy={give.pending}
        disabled={table.size >= MAX_TABLE_SIZE}
        onPress={() => void give.run({ params: { id: table.id, handle: person.id } })}
      />
    );
  return (
    <ListRow
      title={asks ? t('tables.people.asks', { name }) : name}
      hint={`@${person.handle}`}
      leading={<Avatar person={person} />}
      aside={aside}
    />
  );
}

function Followers({ table, askers }: { table: DiningTable; askers: Person[] }): ReactElement {
  const followers = usePages(api.userFollowers, { params: { handle: table.host.handle } });
  return (
    <View>
      <SectionTitle title={t('tables.invite.followers')} />
      <Loaded read={followers} skeleton={<Skeleton className="mt-2 h-14 rounded-control" />}>
        {(people) =>
          people.length === 0 ? (
            <Text tone="ink-muted">{t('tables.invite.noFollowers')}</Text>
          ) : (
            people
              .filter(({ id }) => !askers.some((asker) => asker.id === id))
              .map((person) => <Candidate key={person.id} table={table} person={person} />)
          )
        }
      </Loaded>
      {followers.hasMore && !followers.loadingMore && !followers.moreError && (
        <LinkButton label={t('tables.invite.more')} onPress={followers.loadMore} />
      )}
      <MoreFooter pages={followers} />
    </View>
  );
}

interface Props {
  table: DiningTable;
  visible: boolean;
  onClose: () => void;
  onAddGuest: () => void;
}

export function InviteSheet({ table, onAddGuest, ...sheet }: Props): ReactElement {
  const hosts = table.host.id === useMe().id;
  const renew = useWrite(api.renewTableCode);
  const full = table.size >= MAX_TABLE_SIZE;
  const askers = table.waiting.flatMap(({ person, state }) => (state === 'asked' ? person : []));
  const renewLink = async (): Promise<void> => {
    if ((await renew.run({ params: { id: table.id } })).ok) showToast(t('tables.invite.renewed'));
  };
  return (
    <Sheet {...sheet} title={t('tables.invite.title')}>
      {full && <Notice tone="peach">{t('tables.invite.full', { count: MAX_TABLE_SIZE })}</Notice>}
      {askers.map((person) => (
        <Candidate key={person.id} table={table} person={person} />
      ))}
      {hosts && !full && (
        <ListRow
          icon="user-plus"
          title={t('tables.invite.addGuest')}
          hint={t('tables.invite.guestHint')}
          onPress={onAddGuest}
        />
      )}
      <Text>
        {hosts
          ? t('tables.invite.hostHint')
          : t('tables.invite.hint', { name: table.host.displayName })}
      </Text>
      {table.inviteCode !== null && (
        <LinkWithCode
          url={linkTo('Table', { join: table.inviteCode })}
          title={t('tables.invite.shareText', { name: table.name })}
        />
      )}
      {hosts && (
        <>
          <LinkButton
            icon="refresh-cw"
            label={t('tables.invite.renew')}
            disabled={renew.pending}
            onPress={() => void renewLink()}
          />
          <Followers table={table} askers={askers} />
        </>
      )}
    </Sheet>
  );
}
