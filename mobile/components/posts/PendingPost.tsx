import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UnsentProblem } from '@/components/offline/UnsentProblem';
import { Card, Photo, Tag, Text } from '@/components/shared';
import { useOnline } from '@/lib/api';
import { t } from '@/lib/i18n';
import type { PendingItem } from '@/lib/outbox';
import { SendingProgress } from './PhotoTile';

/** One's own post while it waits in the outbox. */
export function PendingPost({ item }: { item: PendingItem }): ReactElement {
  const online = useOnline();
  const waiting = item.state === 'waiting';
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text variant="name" numberOfLines={2} className="flex-1">
          {item.title}
        </Text>
        {waiting ? (
          <Tag
            tone="peach"
            icon="clock"
            label={t(online ? 'posts.post.sending' : 'posts.post.pending')}
          />
        ) : (
          <Tag tone="danger" icon="alert-circle" label={t('offline.unsent.failed')} />
        )}
      </View>
      <View className="flex-row gap-1.5">
        {item.photos.map(({ uri, progress }, index) => (
          <Photo key={uri} uri={uri} className="aspect-square max-w-20 flex-1 rounded-tag">
            {waiting && (online || progress > 0) && (
              <SendingProgress number={index + 1} progress={progress} />
            )}
          </Photo>
        ))}
      </View>
      {!waiting && <UnsentProblem item={item} />}
    </Card>
  );
}
