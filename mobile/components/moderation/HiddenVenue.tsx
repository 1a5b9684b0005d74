import type { ReactElement } from 'react';
import { Notice } from '@/components/shared';
import { t } from '@/lib/i18n';

export function HiddenVenue(): ReactElement {
  return (
    <Notice tone="peach" icon="eye-off">
      {t('moderation.hidden.venue')}
    </Notice>
  );
}
