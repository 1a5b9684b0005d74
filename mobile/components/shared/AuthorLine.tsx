import type { Person } from '@food/core';
import type { ReactElement } from 'react';
import { PersonLink } from './PersonLink';
import { formatAgo, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

interface Props {
  of: { author: Person; createdAt: string; edited?: boolean };
  avatarSize?: number;
}

/** Who wrote a post or comment, and when. */
export function AuthorLine({
  of: { author, createdAt, edited },
  avatarSize = 40,
}: Props): ReactElement {
  return (
    <PersonLink
      person={author}
      detail={joinFacts(formatAgo(createdAt), edited && t('posts.post.edited'))}
      avatarSize={avatarSize}
      className="shrink grow"
    />
  );
}
