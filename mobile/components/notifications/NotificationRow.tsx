import type { Notification, NotificationType } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Card, IconTile, Tag, Text, type IconName } from '@/components/shared';
import { formatAgo } from '@/lib/format';
import { t } from '@/lib/i18n';
import { headlineOf, openerOf } from '@/lib/push/subject';

const ICONS: Record<NotificationType, IconName> = {
  follow: 'user-plus',
  like: 'heart',
  comment: 'message-circle',
  reply: 'corner-up-left',
  table: 'users',
  offer: 'gift',
  claim: 'briefcase',
  moderation: 'shield',
};

interface Props {
  notification: Notification;
  isNew: boolean;
}

export function NotificationRow({ notification, isNew }: Props): ReactElement {
  const { type, actor, text, detail, createdAt } = notification;
  const quote = type === 'offer' ? detail : text;
  return (
    <Card onPress={openerOf(notification)} className="flex-row items-center gap-3">
      {actor && type !== 'reply' ? (
        <Avatar person={actor} size={44} />
      ) : (
        <IconTile icon={ICONS[type]} size={44} />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{headlineOf(notification)}</Text>
        {Boolean(quote) && <Text numberOfLines={2}>{quote}</Text>}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption">{formatAgo(createdAt)}</Text>
          {isNew && <Tag label={t('notifications.unread')} />}
        </View>
      </View>
    </Card>
  );
}
