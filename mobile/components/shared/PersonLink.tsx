import type { Person } from '@food/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { Avatar } from './Avatar';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  person: Person;
  detail: string;
  avatarSize: number;
  className: string;
}

/** An author's picture and name over a line of detail. It opens their profile. */
export function PersonLink({ person, detail, avatarSize, className }: Props): ReactElement {
  const nav = useNav();
  return (
    <Touch
      role="link"
      onPress={() => nav.push('Diner', { handle: person.handle })}
      className={clsx('min-h-11 flex-row items-center gap-2.5', className)}
    >
      <Avatar person={person} size={avatarSize} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {person.displayName}
        </Text>
        <Text variant="caption">{joinFacts(person.sample && t('common.sample'), detail)}</Text>
      </View>
    </Touch>
  );
}
