import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DragSurface } from '@/components/shared/DragSurface';
import { shadows } from '@/lib/theme';

export const TILE_COLUMNS = 3;
export const TILE_GAP = 8;
const HOLD_MS = 250;
const SETTLE = { duration: 160 };

interface Props {
  /** The place in the grid where it rests. */
  index: number;
  count: number;
  side: number;
  enabled: boolean;
  /** While it is held: the place that it is over. */
  onHover: (index: number) => void;
  onDrop: () => void;
  children: ReactNode;
}

export function tileCorner(index: number, side: number): { x: number; y: number } {
  const step = side + TILE_GAP;
  return { x: (index % TILE_COLUMNS) * step, y: Math.floor(index / TILE_COLUMNS) * step };
}

function indexNear(x: number, y: number, side: number, count: number): number {
  const cell = (offset: number): number => Math.max(0, Math.round(offset / (side + TILE_GAP)));
  return Math.min(count - 1, cell(y) * TILE_COLUMNS + Math.min(TILE_COLUMNS - 1, cell(x)));
}

/** A square of a grid that follows the finger once it has been held, and glides to its place. */
export function DraggableTile({
  index,
  count,
  side,
  enabled,
  onHover,
  onDrop,
  children,
}: Props): ReactElement {
  const lifted = useSharedValue(false);
  const [raised, setRaised] = useState(false);
  const origin = useSharedValue({ x: 0, y: 0 });
  const held = useSharedValue<{ x: number; y: number } | null>(null);
  const rest = tileCorner(index, side);

  const drag = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onStart(() => {
      origin.set(rest);
      lifted.set(true);
      setRaised(true);
      onHover(index);
      void impactAsync(ImpactFeedbackStyle.Light);
    })
    .onUpdate(({ translationX, translationY }) => {
      const [x, y] = [origin.get().x + translationX, origin.get().y + translationY];
      held.set({ x, y });
      onHover(indexNear(x, y, side, count));
    })
    .onEnd(() => {
      held.set(null);
      lifted.set(false);
      setRaised(false);
      onDrop();
    });

  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: held.get()?.x ?? withTiming(rest.x, SETTLE) },
      { translateY: held.get()?.y ?? withTiming(rest.y, SETTLE) },
      { scale: withTiming(raised ? 1.06 : 1, SETTLE) },
    ],
  }));

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View
        style={[
          { position: 'absolute', width: side, height: side, borderRadius: 16 },
          raised && { zIndex: 1, ...shadows.floating },
          position,
        ]}
      >
        <DragSurface lifted={lifted}>{children}</DragSurface>
      </Animated.View>
    </GestureDetector>
  );
}
