import { Map, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { CanvasProps } from './view';

export function Canvas({
  view: { style, center, zoom },
  gestures,
  onFail,
}: CanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const drawn = useRef<Map | null>(null);
  const moved = useEffectEvent((map: Map) =>
    gestures?.onMove({ center: map.getCenter().wrap().toArray(), zoom: map.getZoom() }),
  );
  const draw = useEffectEvent((element: HTMLDivElement, mapStyle: StyleSpecification) => {
    const { minZoom, maxZoom } = gestures ?? {};
    const map = new Map({
      container: element,
      style: mapStyle,
      center,
      zoom,
      ...(gestures && { minZoom, maxZoom }),
      interactive: gestures !== undefined,
      dragRotate: false,
      touchPitch: false,
      attributionControl: false,
      fadeDuration: 0,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    return map;
  });
  useEffect(() => {
    const element = container.current;
    if (!element) return;
    try {
      const map = draw(element, style as StyleSpecification);
      drawn.current = map;
      element.setAttribute('aria-busy', 'true');
      void map.once('idle', () => element.setAttribute('aria-busy', 'false'));
      map.on('moveend', () => moved(map));
      return () => {
        drawn.current = null;
        map.remove();
      };
    } catch {
      // The browser has no WebGL.
      onFail();
    }
  }, [style, onFail]);
  useEffect(() => {
    drawn.current?.jumpTo({ center, zoom });
  }, [center, zoom]);
  return (
    <div
      ref={container}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        touchAction: gestures && 'none',
      }}
    />
  );
}
