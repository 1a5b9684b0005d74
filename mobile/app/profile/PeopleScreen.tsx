import { api } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PersonRow } from '@/components/profile/PersonRow';
import { useDinerHandle } from '@/components/profile/useDinerHandle';
import { EmptyState, PagedList, Screen, Segments } from '@/components/shared';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';
import { openTab, useNav, useParams } from '@/lib/navigation';
import { useMe } from '@/stores/session';

const LISTS = ['followers', 'following'] as const;

function Follows({ handle, list }: { handle: string; list: (typeof LISTS)[number] }): ReactElement {
  const own = handle === useMe().handle;
  const route = list === 'followers' ? api.userFollowers : api.userFollowing;
  const people = usePages(route, { params: { handle } });
  const findPeople = {
    label: t('profile.people.find'),
    onPress: (): void => openTab('Search', { type: 'people' }),
  };
  return (
    <PagedList
      pages={people}
      keyOf={(person) => person.id}
      renderItem={(person) => <PersonRow person={person} />}
      empty={
        <EmptyState
          icon="users"
          title={t(`profile.people.${list}.empty`)}
          hint={t(`profile.people.${list}.${own ? 'own' : 'other'}`, { handle })}
          action={own ? findPeople : undefined}
        />
      }
    />
  );
}

export default function PeopleScreen(): ReactElement {
  const nav = useNav();
  const params = useParams('People');
  const handle = useDinerHandle(params.handle);
  const list = params.list === 'following' ? 'following' : 'followers';
  return (
    <Screen scroll={false} title={`@${handle}`}>
      <View className="px-4 pt-3">
        <Segments
          value={list}
          onChange={(chosen) => nav.setParams({ list: chosen })}
          options={LISTS.map((value) => ({ value, label: t(`profile.${value}`) }))}
        />
      </View>
      <Follows key={list} handle={handle} list={list} />
    </Screen>
  );
}
