import { ALIKE_SIMILARITY, type ListedPerson } from '@food/core';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Text, Touch } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useCramped } from '@/lib/useCramped';
import { useMe } from '@/stores/session';
import { FollowButton } from './FollowButton';

interface Props {
  person: ListedPerson;
  detail?: string;
  leading?: ReactNode;
}

export function PersonRow({ person, detail, leading }: Props): ReactElement {
  const nav = useNav();
  const { handle, similarity } = person;
  const own = person.id === useMe().id;
  const cramped = useCramped();
  return (
    <Card padded={false} className={cramped ? undefined : 'flex-row items-center pr-3'}>
      <Touch
        onPress={() => nav.push('Diner', { handle })}
        className={clsx('flex-row items-center gap-3 p-3', !cramped && 'flex-1')}
      >
        {leading}
        <Avatar person={person} size={48} />
        <View className="flex-1">
          <Text variant="name" numberOfLines={2}>
            {person.displayName}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {joinFacts(`@${handle}`, person.sample && t('common.sample'))}
          </Text>
          {Boolean(detail) && <Text variant="caption">{detail}</Text>}
          {similarity !== null && !own && (
            <Text variant="tag" tone={similarity >= ALIKE_SIMILARITY ? 'brand' : 'ink-muted'}>
              {t('profile.likeYou', { percent: similarity })}
            </Text>
          )}
        </View>
      </Touch>
      {!own && (
        <View className={cramped ? 'px-3 pb-3' : undefined}>
          <FollowButton compact person={person} />
        </View>
      )}
    </Card>
  );
}
