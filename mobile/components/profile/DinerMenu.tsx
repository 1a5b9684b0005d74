import type { Profile } from '@food/core';
import { useState, type ReactElement } from 'react';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { SanctionDialog } from '@/components/moderation/SanctionDialog';
import { afterOverlays, MoreMenu } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { shareProfile, shareRecommendations } from './sharing';

const SANCTIONS = ['block', 'suspend'] as const;

export function DinerMenu({ profile }: { profile: Profile }): ReactElement {
  const me = useMe();
  const nav = useNav();
  const [open, setOpen] = useState<'report' | (typeof SANCTIONS)[number] | null>(null);
  const close = (): void => setOpen(null);
  const leave = (): void => {
    if (nav.isFocused()) nav.goBack();
  };
  const other = profile.id !== me.id;
  return (
    <>
      <MoreMenu
        title={profile.displayName}
        actions={[
          {
            icon: 'share',
            label: t('profile.share.profile'),
            onPress: () => shareProfile(profile),
          },
          profile.recommendationCount > 0 && {
            icon: 'list',
            label: t('profile.share.list'),
            onPress: () => shareRecommendations(profile),
          },
          other && { icon: 'flag', label: t('common.report'), onPress: () => setOpen('report') },
          other && {
            icon: 'slash',
            label: t('moderation.block.action'),
            danger: true,
            onPress: () => setOpen('block'),
          },
          other &&
            me.role === 'moderator' && {
              icon: 'user-x',
              label: t('moderation.suspend.action'),
              danger: true,
              onPress: () => setOpen('suspend'),
            },
        ]}
      />
      <ReportSheet
        targetType="profile"
        targetId={profile.id}
        visible={open === 'report'}
        onClose={close}
      />
      {SANCTIONS.map((sanction) => (
        <SanctionDialog
          key={sanction}
          sanction={sanction}
          person={profile}
          visible={open === sanction}
          onClose={close}
          onImposed={() => afterOverlays(leave)}
        />
      ))}
    </>
  );
}
