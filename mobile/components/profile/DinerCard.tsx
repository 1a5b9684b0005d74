import { hasPerk, type Person, type Profile } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Icon,
  IconButton,
  LinkButton,
  Loading,
  Skeleton,
  StatTile,
  Tag,
  Text,
  TierTag,
} from '@/components/shared';
import type { Read } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { usePendingPoints } from '@/lib/outbox';
import { useCramped } from '@/lib/useCramped';
import { FollowButton } from './FollowButton';
import { ProfileLinkSheet } from './ProfileLinkSheet';
import { TasteComparison } from './TasteComparison';

function Portrait({ person }: { person: Person }): ReactElement {
  return (
    <View>
      <Avatar person={person} size={72} />
      {hasPerk(person.tier, 'profileBadge') && (
        <View
          accessible
          role="img"
          aria-label={t('profile.badge', { tier: t(`common.tier.${person.tier}`) })}
          className="absolute -bottom-0.5 -right-1 h-7 w-7 items-center justify-center rounded-full border-2 border-card bg-ember"
        >
          <Icon name="award" size={14} tone="white" />
        </View>
      )}
    </View>
  );
}

function Identity({
  person,
  followsViewer,
}: {
  person: Person;
  followsViewer?: boolean;
}): ReactElement {
  const cramped = useCramped();
  return (
    <View className={cramped ? 'items-start gap-2' : 'flex-row items-center gap-4'}>
      <Portrait person={person} />
      <View className={cramped ? 'w-full gap-1' : 'flex-1 gap-1'}>
        <Text variant="heading">{person.displayName}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="caption" className="max-w-full">
            @{person.handle}
          </Text>
          <TierTag tier={person.tier} />
          {followsViewer && <Text variant="caption">{t('profile.followsYou')}</Text>}
          {person.sample && <Tag tone="grey" label={t('common.sample')} />}
        </View>
      </View>
    </View>
  );
}

function Figures({ profile, own }: { profile: Profile; own: boolean }): ReactElement {
  const nav = useNav();
  const pending = usePendingPoints();
  const { handle } = profile;
  return (
    <View className="flex-row flex-wrap gap-2">
      <StatTile
        value={profile.followerCount}
        label={t('profile.followerCount', { count: profile.followerCount })}
        onPress={() => nav.push('People', { handle, list: 'followers' })}
      />
      <StatTile
        value={profile.followingCount}
        label={t('profile.following')}
        onPress={() => nav.push('People', { handle, list: 'following' })}
      />
      {!own && (
        <StatTile
          value={profile.reviewCount}
          label={t('profile.reviewCount', { count: profile.reviewCount })}
          onPress={() => nav.push('DinerReviews', { handle })}
        />
      )}
      <StatTile
        value={profile.points}
        label={[
          t('profile.points'),
          own && pending > 0 && t('profile.pendingPoints', { count: pending }),
        ]
          .filter(Boolean)
          .join('\n')}
        onPress={own ? () => nav.navigate('Points') : undefined}
      />
    </View>
  );
}

function OwnButtons({ profile }: { profile: Profile }): ReactElement {
  const nav = useNav();
  const [sharing, setSharing] = useState(false);
  const look = { size: 'small', variant: 'secondary', className: 'grow' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button {...look} label={t('profile.edit')} onPress={() => nav.navigate('ProfileForm')} />
      <Button
        {...look}
        label={t('common.menu.reviews')}
        onPress={() => nav.push('DinerReviews', { handle: profile.handle })}
      />
      <IconButton
        icon="share"
        label={t('profile.share.profile')}
        onPress={() => setSharing(true)}
      />
      <ProfileLinkSheet visible={sharing} onClose={() => setSharing(false)} />
    </View>
  );
}

function VisitorButtons({ profile }: { profile: Profile }): ReactElement {
  const [comparing, setComparing] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2">
      <FollowButton person={profile} />
      {profile.similarity !== null && (
        <Button
          size="small"
          variant="mint"
          className="min-w-[45%] grow"
          label={t('profile.likeYou', { percent: profile.similarity })}
          onPress={() => setComparing(true)}
        />
      )}
      <TasteComparison profile={profile} visible={comparing} onClose={() => setComparing(false)} />
    </View>
  );
}

interface Props {
  /** What is known before the profile arrives. */
  person: Person | undefined;
  read: Read<Profile>;
  own: boolean;
}

export function DinerCard({ person, read, own }: Props): ReactElement {
  const { data: profile, error } = read;
  const shown = profile ?? person;
  return (
    <Card className="gap-3">
      {shown ? (
        <Identity person={shown} followsViewer={profile?.followsViewer} />
      ) : (
        <View className="flex-row items-center gap-4">
          <Skeleton className="h-[72px] w-[72px] rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-5 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      )}
      {profile ? (
        <>
          {profile.bio !== '' && <Text>{profile.bio}</Text>}
          <Figures profile={profile} own={own} />
          {own ? <OwnButtons profile={profile} /> : <VisitorButtons profile={profile} />}
        </>
      ) : error ? (
        <View role="alert" className="flex-row items-center gap-3">
          <Text tone="ink-muted" className="flex-1">
            {error.message}
          </Text>
          <LinkButton label={t('common.retry')} onPress={() => void read.refresh()} />
        </View>
      ) : (
        <Loading>
          <Skeleton className="h-5 w-4/5" />
          <Skeleton className="h-[53px] rounded-control" />
          <Skeleton className="h-11 rounded-control" />
        </Loading>
      )}
    </Card>
  );
}
