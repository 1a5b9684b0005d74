import type { ReactElement } from 'react';
import { LinkButton } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

export function BackToSignIn(): ReactElement {
  const nav = useNav();
  return (
    <LinkButton
      icon="arrow-left"
      label={t('account.backToSignIn')}
      onPress={() => nav.goBack()}
      className="-mt-1"
    />
  );
}
