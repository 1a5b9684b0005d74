import type { VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { MoreMenu } from '@/components/shared';
import { t } from '@/lib/i18n';
import { linkTo } from '@/lib/navigation';
import { shareLink } from '@/lib/share';

export function VenueMenu({ venue: { id, name } }: { venue: VenueDetail }): ReactElement {
  return (
    <MoreMenu
      title={name}
      actions={[
        {
          icon: 'share',
          label: t('common.share'),
          onPress: () => void shareLink(name, linkTo('Venue', { id })),
        },
      ]}
    />
  );
}
