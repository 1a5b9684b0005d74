import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CLOSER, FITTED, panned, zoomed, type Frame, type Zoom } from './zoom';

const GLIDE = { duration: 200 };
/** A swipe counts as far as its speed would carry it in this time. */
const FLING_SECONDS = 0.15;
const TURNING_SHARE = 0.25;
const CLOSING_DRAG = 140;
const TAP_SLOP = 24;

interface Setting {
  count: number;
  index: number;
  frame: Frame;
  /** The size of the photo in front, when all of it shows. */
  shown: Frame;
  onTurn: (index: number) => void;
  onClose: () => void;
}

interface ViewerGestures {
  gesture: ComposedGesture;
  /** Which photo is in front, with a fraction during a swipe. */
  page: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  magnified: boolean;
  turnTo: (index: number) => void;
  toggleZoom: () => void;
}

/** Pinch or double tap to zoom. A drag moves a magnified photo; else it turns, or closes downwards. */
export function useViewerGestures({
  count,
  index,
  frame,
  shown,
  onTurn,
  onClose,
}: Setting): ViewerGestures {
  const page = useSharedValue(index);
  const zoom = useSharedValue(FITTED);
  const swiping = useSharedValue(false);
  const [magnified, setMagnified] = useState(false);

  const turnTo = (wanted: number): void => {
    const next = Math.min(count - 1, Math.max(0, wanted));
    page.set(withTiming(next, GLIDE));
    if (next === index) return;
    zoom.set(FITTED);
    setMagnified(false);
    onTurn(next);
  };
  const toggleAt = (point: { x: number; y: number }): void => {
    const closer = zoom.get().scale === 1;
    const target = closer ? zoomed(FITTED, CLOSER, point, shown, frame) : FITTED;
    zoom.set(withTiming({ ...target }, GLIDE));
    setMagnified(closer);
  };

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      swiping.set(false);
      page.set(index);
      zoom.set(zoomed(zoom.get(), scaleChange, { x: focalX, y: focalY }, shown, frame));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setMagnified, zoom.get().scale > 1);
    });
  const drag = Gesture.Pan()
    .withTestId('drag')
    .averageTouches(true)
    .onStart(() => {
      'worklet';
      swiping.set(zoom.get().scale === 1);
    })
    .onChange(({ changeX, changeY, translationX }) => {
      'worklet';
      if (swiping.get()) page.set(index - translationX / frame.width);
      else zoom.set(panned(zoom.get(), changeX, changeY, shown, frame));
    })
    .onEnd(({ translationX, translationY, velocityX }) => {
      'worklet';
      if (!swiping.get()) return;
      const share = (translationX + velocityX * FLING_SECONDS) / frame.width;
      const step = Math.abs(share) > TURNING_SHARE ? -Math.sign(share) : 0;
      if (translationY > Math.max(CLOSING_DRAG, Math.abs(translationX))) scheduleOnRN(onClose);
      else scheduleOnRN(turnTo, index + step);
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP)
    .onStart(toggleAt);

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)),
    page,
    zoom,
    magnified,
    turnTo,
    toggleZoom: () => toggleAt({ x: frame.width / 2, y: frame.height / 2 }),
  };
}
