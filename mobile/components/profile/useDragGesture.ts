import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

interface DragGesture {
  touching: SharedValue<boolean>;
  lifted: SharedValue<boolean>;
  listProps: { panGesture: PanGesture; onDragStart: () => void };
}

/**
 * The list's own pan takes every touch that moves, which would end swipes, pull to refresh and the
 * Back gesture. This one waits until a row has been lifted.
 */
export function useDragGesture(): DragGesture {
  const touching = useSharedValue(false);
  const lifted = useSharedValue(false);
  return useMemo(() => {
    const release = (): void => {
      'worklet';
      touching.set(false);
    };
    const panGesture = Gesture.Pan()
      .manualActivation(true)
      .onTouchesDown(() => {
        'worklet';
        touching.set(true);
        lifted.set(false);
      })
      .onTouchesMove((_, gesture) => {
        'worklet';
        if (lifted.get()) gesture.activate();
      })
      .onTouchesUp(release)
      .onTouchesCancelled(release);
    // Without it, a browser would not scroll the list by touch.
    panGesture.config.touchAction = 'pan-y';
    const onDragStart = (): void => {
      'worklet';
      lifted.set(true);
    };
    return { touching, lifted, listProps: { panGesture, onDragStart } };
  }, [touching, lifted]);
}
