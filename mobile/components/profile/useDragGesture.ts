import { useMemo, useState } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface DragGesture {
  touching: SharedValue<boolean>;
  lifted: SharedValue<boolean>;
  dragging: boolean;
  listProps: { panGesture: PanGesture; onDragStart: () => void; onDragEnd: () => void };
}

/**
 * The list's own pan takes every touch that moves, which would end swipes, pull to refresh and the
 * Back gesture. This one waits until a row has been lifted.
 */
export function useDragGesture(): DragGesture {
  const touching = useSharedValue(false);
  const lifted = useSharedValue(false);
  const [dragging, setDragging] = useState(false);
  const listProps = useMemo(() => {
    const release = (): void => {
      'worklet';
      touching.set(false);
    };
    const panGesture = Gesture.Pan()
      .manualActivation(true)
      .onTouchesDown(() => {
        'worklet';
        touching.set(true);
      })
      .onTouchesMove(({ state }, gesture) => {
        'worklet';
        if (lifted.get() && state !== State.ACTIVE) gesture.activate();
      })
      .onTouchesUp(release)
      .onTouchesCancelled(release);
    // Without it, a browser would not scroll the list by touch.
    panGesture.config.touchAction = 'pan-y';
    const onDragStart = (): void => {
      'worklet';
      lifted.set(true);
      scheduleOnRN(setDragging, true);
    };
    const onDragEnd = (): void => {
      'worklet';
      lifted.set(false);
      scheduleOnRN(setDragging, false);
    };
    return { panGesture, onDragStart, onDragEnd };
  }, [touching, lifted]);
  return { touching, lifted, dragging, listProps };
}
