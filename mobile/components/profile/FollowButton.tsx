import { api, listedPerson, type ListedPerson } from '@food/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/shared';
import { write, type CacheEditor } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useMe } from '@/stores/session';

interface Props {
  person: ListedPerson;
  /** For a row, where the button takes only the room that it needs. */
  compact?: boolean;
}

function showFollow(cache: CacheEditor, viewerId: string, id: string, following: boolean): void {
  const step = following ? 1 : -1;
  cache.update(api.getProfile, (shown) => ({
    ...shown,
    followerCount: shown.followerCount + (shown.id === id ? step : 0),
    followingCount: shown.followingCount + (shown.id === viewerId ? step : 0),
  }));
  cache.updateEverywhere(listedPerson, { id }, (listed) => ({ ...listed, following }));
}

export function FollowButton({ person, compact }: Props): ReactElement | null {
  const viewerId = useMe().id;
  const { id, handle, displayName: name, following } = person;
  if (id === viewerId) return null;

  const toggle = (): void =>
    void write(
      following ? api.unfollow : api.follow,
      { params: { handle } },
      {
        optimistic: (_, cache) => showFollow(cache, viewerId, id, !following),
        // The row stays in its list, so that a slip of the thumb can be taken back. Only the
        // server knows whether a follow counts in Trending.
        refresh: 'followersGained' in person ? 'now' : 'later',
      },
    );
  const action = t(person.followsViewer ? 'profile.follow.back' : 'profile.follow.start');
  return (
    <Button
      size="small"
      variant={following ? 'secondary' : 'primary'}
      label={following ? t('profile.following') : action}
      aria-label={
        following
          ? t('profile.follow.stopLabel', { name })
          : t('profile.follow.startLabel', { action, name })
      }
      className={compact ? 'min-w-[100px]' : 'min-w-[45%] grow'}
      onPress={toggle}
    />
  );
}
