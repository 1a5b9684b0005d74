import { api, NOTIFICATION_TYPES } from '@food/core';
import type { ReactElement } from 'react';
import { Card, Loaded, SectionTitle, Skeleton, ToggleRow } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { pushChannel } from '@/lib/push/channel';

export function NotificationToggles(): ReactElement {
  const read = useRead(api.notificationSwitches, {});
  const skeleton = NOTIFICATION_TYPES.map((type) => (
    <Skeleton key={type} className="mt-3 h-8 rounded-tag" />
  ));
  return (
    <Card>
      <SectionTitle title={t('settings.notifications')} />
      <Loaded read={read} skeleton={skeleton}>
        {(switches) =>
          NOTIFICATION_TYPES.map((type) => (
            <ToggleRow
              key={type}
              label={t(`settings.switch.${type}`)}
              value={switches[type]}
              onChange={(on) => void pushChannel.setEnabled(type, on)}
            />
          ))
        }
      </Loaded>
    </Card>
  );
}
