import { api } from '@food/core';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { OutsideRow } from './OutsideRow';

/** The operator's terms, privacy page and contact, as far as they are set. */
export function OperatorRows(): ReactElement {
  const service = useRead(api.getService, {});
  if (service.error) {
    return (
      <ListRow
        icon="refresh-cw"
        title={t('account.about.failed')}
        hint={t('account.about.retry')}
        trailing={null}
        onPress={() => void service.refresh()}
      />
    );
  }
  const { termsUrl, privacyUrl, contactEmail } = service.data ?? {};
  return (
    <>
      {termsUrl && (
        <OutsideRow icon="file-text" title={t('account.about.terms')} address={termsUrl} />
      )}
      {privacyUrl && (
        <OutsideRow icon="shield" title={t('account.about.privacy')} address={privacyUrl} />
      )}
      {contactEmail && (
        <OutsideRow
          icon="mail"
          title={t('account.about.contact')}
          hint={contactEmail}
          address={`mailto:${contactEmail}`}
        />
      )}
    </>
  );
}
