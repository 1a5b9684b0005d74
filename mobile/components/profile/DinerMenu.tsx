import type { Profile } from '@food/core';
import type { ReactElement } from 'react';
import { MoreMenu } from '@/components/shared';
import { t } from '@/lib/i18n';
import { shareProfile, shareRecommendations } from './sharing';

export function DinerMenu({ profile }: { profile: Profile }): ReactElement {
  return (
    <MoreMenu
      title={profile.displayName}
      actions={[
        { icon: 'share', label: t('profile.share.profile'), onPress: () => shareProfile(profile) },
        profile.recommendationCount > 0 && {
          icon: 'list',
          label: t('profile.share.list'),
          onPress: () => shareRecommendations(profile),
        },
      ]}
    />
  );
}
