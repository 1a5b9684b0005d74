import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/shared/Dialog';
import { signOut, useSignOutQuestion } from '@/lib/session/account';
import { t } from '@/lib/i18n';

export function SignOutQuestion(): ReactElement {
  const { asked, count } = useSignOutQuestion();
  const close = (): void => useSignOutQuestion.setState({ asked: false });
  return (
    <ConfirmDialog
      visible={asked}
      onClose={close}
      title={t('offline.signOut.title')}
      message={t('offline.signOut.message', { count })}
      confirmLabel={t('common.menu.signOut')}
      cancelLabel={t('offline.signOut.cancel')}
      onConfirm={() => {
        close();
        signOut();
      }}
    />
  );
}
