import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, IconButton, LinkButton, ListRow, SectionTitle } from '@/components/shared';
import { t } from '@/lib/i18n';
import { usePending } from '@/lib/outbox';
import { DiscardQuestion, nameOf } from './DiscardQuestion';

/** What waits in the queue, what has failed, and the drafts that the server sent back. */
export function UnsentItems(): ReactElement | null {
  const items = usePending();
  const [discardId, setDiscardId] = useState<string | null>(null);
  if (items.length === 0) return null;

  return (
    <Card>
      <SectionTitle title={t('offline.unsent.title')} />
      {items.map((item) => (
        <View key={item.id} className="flex-row items-center gap-1">
          <View className="flex-1">
            <ListRow
              icon={item.state === 'waiting' ? 'clock' : 'alert-circle'}
              danger={item.state !== 'waiting'}
              title={nameOf(item)}
              hint={item.state === 'waiting' ? t('offline.unsent.waiting') : item.problem}
              onPress={item.edit}
            />
          </View>
          {item.retry && <LinkButton label={t('common.retry')} onPress={item.retry} />}
          <IconButton
            plain
            icon="trash-2"
            label={t('offline.unsent.discardLabel', { name: nameOf(item) })}
            onPress={() => setDiscardId(item.id)}
          />
        </View>
      ))}
      <DiscardQuestion
        item={items.find(({ id }) => id === discardId)}
        onClose={() => setDiscardId(null)}
      />
    </Card>
  );
}
