import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Photo, ProgressBar, Tag, Touch } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

interface Props {
  uri: string;
  /** From 1. */
  number: number;
  count: number;
  /** From 0 to 1 while it is being sent, when it can no longer be changed. */
  progress?: number;
  refused: boolean;
  onPress: () => void;
  onRemove: () => void;
}

export function SendingProgress({
  number,
  progress,
}: {
  number: number;
  progress: number;
}): ReactElement {
  return (
    <View className="absolute inset-x-1.5 bottom-1.5 rounded-full bg-card p-1">
      <ProgressBar value={progress} label={t('posts.photos.sending', { number })} />
    </View>
  );
}

export function PhotoTile({
  uri,
  number,
  count,
  progress,
  refused,
  onPress,
  onRemove,
}: Props): ReactElement {
  const sending = progress !== undefined;
  return (
    <View className="flex-1">
      <Touch
        label={joinFacts(
          t('posts.photos.numbered', { number, count }),
          refused && t('posts.photos.refused'),
        )}
        disabled={sending}
        onPress={onPress}
        // A hold is the start of a drag, and must not end as a tap.
        onLongPress={() => undefined}
        delayLongPress={200}
        className="flex-1"
      >
        <Photo uri={uri} className="pointer-events-none flex-1 rounded-control">
          {refused && (
            <View className="absolute inset-0 items-start justify-end rounded-control border-2 border-danger p-1">
              <Tag tone="danger" label={t('posts.photos.refused')} />
            </View>
          )}
          {number === 1 && count > 1 && !sending && !refused && (
            <View aria-hidden className="absolute bottom-1.5 left-1.5">
              <Tag tone="brand" label={t('posts.photos.cover')} />
            </View>
          )}
        </Photo>
      </Touch>
      {sending ? (
        <SendingProgress number={number} progress={progress} />
      ) : (
        <Touch
          label={t('posts.photos.remove', { number })}
          onPress={onRemove}
          className="absolute right-0 top-0 h-11 w-11 items-end p-1.5"
        >
          <View className="h-7 w-7 items-center justify-center rounded-full bg-ink/70">
            <Icon name="x" size={16} tone="white" />
          </View>
        </Touch>
      )}
    </View>
  );
}
