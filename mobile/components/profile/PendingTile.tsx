import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { UnsentProblem } from '@/components/offline/UnsentProblem';
import { afterOverlays, Photo, Sheet, Text, Touch } from '@/components/shared';
import { t } from '@/lib/i18n';
import type { PendingItem } from '@/lib/outbox';

/** A post that has not reached the server. One that has failed opens what can be done about it. */
export function PendingTile({ item }: { item: PendingItem }): ReactElement {
  const [open, setOpen] = useState(false);
  const waiting = item.state === 'waiting';
  const closingFirst = (action?: () => void): (() => void) | undefined =>
    action &&
    ((): void => {
      setOpen(false);
      afterOverlays(action);
    });
  const photo = (
    <Photo uri={item.photos[0]?.uri} className="aspect-square">
      <View className="absolute inset-0 items-center justify-center bg-ink/40">
        <View className={clsx('rounded-full px-2.5 py-1', waiting ? 'bg-field' : 'bg-danger-soft')}>
          <Text variant="tag" tone={waiting ? 'ink-muted' : 'danger'} maxFontSizeMultiplier={1.5}>
            {t(waiting ? 'profile.grid.pending' : 'offline.unsent.failed')}
          </Text>
        </View>
      </View>
    </Photo>
  );
  if (waiting) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('profile.grid.pendingLabel', { venue: item.title })}
      >
        {photo}
      </View>
    );
  }
  return (
    <>
      <Touch
        label={t('offline.unsent.failedPost', { title: item.title })}
        onPress={() => setOpen(true)}
      >
        {photo}
      </Touch>
      <Sheet visible={open} onClose={() => setOpen(false)} title={t('offline.unsent.title')}>
        <UnsentProblem
          item={{ ...item, retry: closingFirst(item.retry), edit: closingFirst(item.edit) }}
        />
      </Sheet>
    </>
  );
}
