import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export interface SlideAreaProps {
  /** Where a tap landed or a sliding finger is, from the left edge. */
  onPoint: (x: number) => void;
  /** A finger that moves this far has shown whether it slides or scrolls. */
  slop: number;
  children: ReactNode;
}

/**
 * Android's scroll view takes a touch from a JavaScript responder without asking, as soon as the
 * finger strays. A native gesture holds it.
 */
export function SlideArea({ onPoint, slop, children }: SlideAreaProps): ReactElement {
  const slide = Gesture.Pan()
    .runOnJS(true)
    .withTestId('slide')
    .activeOffsetX([-slop, slop])
    .failOffsetY([-2 * slop, 2 * slop])
    .onUpdate(({ x }) => onPoint(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('tap')
    .maxDistance(slop)
    .onStart(({ x }) => onPoint(x));
  return (
    <GestureDetector gesture={Gesture.Race(slide, tap)}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
