import type { Person } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Text, Touch } from '@/components/shared';
import { formatAgo, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

interface Props {
  of: { author: Person; createdAt: string; edited?: boolean };
  avatarSize?: number;
}

/** Who wrote a post or comment, and when. It opens their profile. */
export function AuthorLine({
  of: { author, createdAt, edited },
  avatarSize = 40,
}: Props): ReactElement {
  const nav = useNav();
  return (
    <Touch
      role="link"
      onPress={() => nav.push('Diner', { handle: author.handle })}
      className="min-h-11 shrink grow flex-row items-center gap-2.5"
    >
      <Avatar person={author} size={avatarSize} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {author.displayName}
        </Text>
        <Text variant="caption">
          {joinFacts(
            author.sample && t('common.sample'),
            formatAgo(createdAt),
            edited && t('posts.post.edited'),
          )}
        </Text>
      </View>
    </Touch>
  );
}
