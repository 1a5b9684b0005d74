import { Map, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useRef, type ReactElement } from 'react';
import type { CanvasProps } from './view';

export function Canvas({ view, onFail }: CanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const element = container.current;
    if (!element) return;
    try {
      const map = new Map({
        container: element,
        style: view.style as StyleSpecification,
        center: view.center,
        zoom: view.zoom,
        interactive: false,
        attributionControl: false,
        fadeDuration: 0,
      });
      element.setAttribute('aria-busy', 'true');
      void map.once('idle', () => element.setAttribute('aria-busy', 'false'));
      return () => map.remove();
    } catch {
      // The browser has no WebGL.
      onFail();
    }
  }, [view, onFail]);
  return <div ref={container} style={{ position: 'absolute', inset: 0, overflow: 'hidden' }} />;
}
