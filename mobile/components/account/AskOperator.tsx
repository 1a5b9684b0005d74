import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/shared';
import { serverAddress } from '@/lib/api';
import { t } from '@/lib/i18n';
import { openOutside } from '@/lib/openOutside';

/** Whom to ask for a new password, where the server sends no mail. */
export function AskOperator({ contactEmail }: { contactEmail: string | null }): ReactElement {
  if (!contactEmail) {
    const server = new URL(serverAddress()).host;
    return <Notice icon="info">{t('account.reset.noMailNoContact', { server })}</Notice>;
  }
  return (
    <>
      <Notice icon="info">{t('account.reset.noMailContact', { email: contactEmail })}</Notice>
      <Button
        icon="mail"
        label={t('account.reset.write')}
        onPress={() => openOutside(`mailto:${contactEmail}`)}
      />
    </>
  );
}
