/** A photo's magnification, and how far its centre is from the frame's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface Frame {
  width: number;
  height: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
export const CLOSER = 2.5;
const CLOSEST = 5;

function within(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** Moved by that much, but never off the photo's edge. `shown` is its size when fitted. */
export function panned(zoom: Zoom, dx: number, dy: number, shown: Frame, frame: Frame): Zoom {
  'worklet';
  const roomX = Math.max(0, shown.width * zoom.scale - frame.width) / 2;
  const roomY = Math.max(0, shown.height * zoom.scale - frame.height) / 2;
  return {
    scale: zoom.scale,
    x: within(zoom.x + dx, -roomX, roomX),
    y: within(zoom.y + dy, -roomY, roomY),
  };
}

/** Magnified so that the point of the frame under the fingers stays where it is. */
export function zoomed(
  zoom: Zoom,
  factor: number,
  point: { x: number; y: number },
  shown: Frame,
  frame: Frame,
): Zoom {
  'worklet';
  const scale = within(zoom.scale * factor, 1, CLOSEST);
  const growth = scale / zoom.scale - 1;
  const dx = (zoom.x - (point.x - frame.width / 2)) * growth;
  const dy = (zoom.y - (point.y - frame.height / 2)) * growth;
  return panned({ scale, x: zoom.x, y: zoom.y }, dx, dy, shown, frame);
}

/** The size of a photo of this shape when all of it shows. */
export function fitted(aspectRatio: number | undefined, frame: Frame): Frame {
  if (!aspectRatio) return frame;
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
