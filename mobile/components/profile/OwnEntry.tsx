import type { Recommendation } from '@food/core';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { Icon, IconButton, Text, Touch } from '@/components/shared';
import { t } from '@/lib/i18n';
import { removeEntry } from './listChanges';
import { Note, RecommendationCard } from './RecommendationCard';

const REMOVING_SWIPE = 110;
/** A swipe to the right belongs to the system's Back gesture. */
const NEVER = 10_000;
const TILT = { transform: [{ rotate: '-1.2deg' }, { scale: 1.02 }] };

function RemovalGround({ progress }: { progress: SharedValue<number> }): ReactElement {
  const shown = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[{ flex: 1 }, shown]}>
      <View className="flex-1 items-end justify-center rounded-card bg-danger px-7">
        <Icon name="trash-2" size={22} tone="white" />
      </View>
    </Animated.View>
  );
}

interface Props {
  item: Recommendation;
  /** Stands in place of the note while it is being changed. */
  editor: ReactElement | null;
  /** False while the list is filtered or in another order. */
  movable: boolean;
  onEdit: () => void;
  onMenu: () => void;
  /** A tap can be over before JavaScript hears that it began, and must not start a drag then. */
  touching: SharedValue<boolean>;
}

export function OwnEntry({ item, editor, movable, onEdit, onMenu, touching }: Props): ReactElement {
  const drag = useReorderableDrag();
  const lifted = useIsActive();
  const { note, venue } = item;
  const { name } = venue;
  const lift = (): void => {
    if (movable && touching.get()) drag();
  };

  const swipe = useRef<SwipeableMethods>(null);
  const remove = async (): Promise<void> => {
    await removeEntry(venue);
    // A refusal or an Undo can come before the row has left the list.
    swipe.current?.close();
  };

  const handle = (
    <IconButton
      plain
      icon={movable ? 'menu' : 'more-horizontal'}
      tone="ink-muted"
      label={t('profile.list.handle', { name })}
      className={movable ? 'web:cursor-grab web:touch-none' : undefined}
      onPressIn={lift}
      onPress={onMenu}
    />
  );
  return (
    <View className="pb-3" style={lifted ? TILT : undefined}>
      <Swipeable
        ref={swipe}
        enabled={!editor && !lifted}
        dragOffsetFromLeftEdge={NEVER}
        rightThreshold={REMOVING_SWIPE}
        overshootRight={false}
        containerStyle={{ overflow: 'visible' }}
        renderRightActions={(progress) => <RemovalGround progress={progress} />}
        onSwipeableWillOpen={() => void remove()}
      >
        <RecommendationCard item={item} control={handle} lifted={lifted} onLongPress={lift}>
          {editor ?? (
            <Touch
              label={
                note
                  ? t('profile.list.noteLabel', { note, name })
                  : t('profile.list.addNoteLabel', { name })
              }
              className="-mt-3 min-h-11 justify-center px-3 pb-3 pt-2"
              delayLongPress={300}
              onLongPress={lift}
              onPress={onEdit}
            >
              {note ? <Note note={note} /> : <Text tone="brand">{t('profile.list.addNote')}</Text>}
            </Touch>
          )}
        </RecommendationCard>
      </Swipeable>
    </View>
  );
}
