import type { ReactElement } from 'react';
import { Sheet, Text } from '@/components/shared';
import { LinkWithCode } from '@/components/shared/LinkWithCode';
import { t } from '@/lib/i18n';
import { linkTo } from '@/lib/navigation';
import { useMe } from '@/stores/session';

export function ProfileLinkSheet(sheet: { visible: boolean; onClose: () => void }): ReactElement {
  const { handle, displayName: name } = useMe();
  return (
    <Sheet {...sheet} title={t('profile.share.followMe', { handle })}>
      <Text tone="ink-muted">{t('profile.share.scanHint')}</Text>
      <LinkWithCode
        url={linkTo('Diner', { handle })}
        title={t('profile.share.profileText', { name })}
      />
    </Sheet>
  );
}
