import { api } from '@food/core';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';

export function EmailRow(): ReactElement | null {
  const nav = useNav();
  const { email, emailConfirmed } = useMe();
  const service = useRead(api.getService, {});
  if (!email || !service.data?.sendsMail) return null;
  return (
    <ListRow
      icon="mail"
      title={t('account.email.title')}
      hint={t(emailConfirmed ? 'account.email.confirmed' : 'account.email.unconfirmed', { email })}
      onPress={() => nav.navigate('Email')}
    />
  );
}
