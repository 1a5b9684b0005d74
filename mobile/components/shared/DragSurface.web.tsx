import { useEffect, useRef, type PointerEvent, type ReactElement } from 'react';
import type { DragSurfaceProps } from './DragSurface';

const CLICK_SLOP = 8;

/** Makes a browser treat what can be dragged inside as a phone would. */
export function DragSurface({ lifted, children }: DragSurfaceProps): ReactElement {
  const surface = useRef<HTMLDivElement>(null);
  const start = useRef({ x: 0, y: 0 });

  // Left alone, the browser takes a held row's touch for scrolling. React's listener is passive.
  useEffect(() => {
    const element = surface.current;
    const keepTouch = (event: TouchEvent): void => {
      if (lifted.get() && event.cancelable) event.preventDefault();
    };
    element?.addEventListener('touchmove', keepTouch, { passive: false });
    return () => element?.removeEventListener('touchmove', keepTouch);
  }, [lifted]);

  const press = ({
    clientX,
    clientY,
    currentTarget: { style },
  }: PointerEvent<HTMLElement>): void => {
    start.current = { x: clientX, y: clientY };
    // The list learns where its rows are from `onLayout`, which a browser sends on a change of size
    // and not of place. An invisible change of width has every row report again.
    style.paddingRight = style.paddingRight ? '' : '0.05px';
  };
  return (
    <div
      ref={surface}
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
      onPointerDownCapture={press}
      onDragStart={(event) => event.preventDefault()}
      onContextMenu={(event) => lifted.get() && event.preventDefault()}
      // A mouse ends a drag or a swipe with a click.
      onClickCapture={(event) => {
        const { x, y } = start.current;
        const travelled = Math.hypot(event.clientX - x, event.clientY - y);
        if (event.detail > 0 && travelled > CLICK_SLOP) event.stopPropagation();
      }}
    >
      {children}
    </div>
  );
}
