import { useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { SlideAreaProps } from './SlideArea';

interface Drag {
  /** The area's left edge on the page. */
  left: number;
  x: number;
  y: number;
  intent: 'tap' | 'slide' | 'scroll';
}

/** A browser leaves a sideways touch alone, so it needs no gesture library. */
export function SlideArea({ onPoint, slop, children }: SlideAreaProps): ReactElement {
  const drag = useRef<Drag>({ left: 0, x: 0, y: 0, intent: 'tap' });
  const begin = ({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): void => {
    drag.current = { left: pageX - locationX, x: pageX, y: pageY, intent: 'tap' };
  };
  const move = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    const across = Math.abs(pageX - drag.current.x);
    const down = Math.abs(pageY - drag.current.y);
    if (drag.current.intent === 'tap' && Math.max(across, down) > slop) {
      drag.current.intent = across > down ? 'slide' : 'scroll';
    }
    if (drag.current.intent === 'slide') onPoint(pageX - drag.current.left);
  };
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderRelease={({ nativeEvent }) => {
        if (drag.current.intent === 'tap') onPoint(nativeEvent.pageX - drag.current.left);
      }}
      onResponderTerminationRequest={() => drag.current.intent !== 'slide'}
      pointerEvents="box-only"
      className="cursor-pointer touch-pan-y select-none"
    >
      {children}
    </View>
  );
}
