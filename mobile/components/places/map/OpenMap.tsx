import { STREET_ZOOM, type Position } from '@food/core';
import { useMemo, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/shared';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { CentrePin, MapCredit } from './MapMarks';
import type { Camera, CanvasProps, MapView } from './view';

const ZOOMS = { street: [STREET_ZOOM, 19], world: [3, 8] } as const;

/** The pin as a part of the map, so that it stays on its spot. */
function withPin({ style, center }: MapView, opacity: number): MapView['style'] {
  const paint = {
    'circle-radius': 8,
    'circle-color': colors.brand,
    'circle-opacity': opacity,
    'circle-stroke-width': 4,
    'circle-stroke-color': colors.white,
    'circle-stroke-opacity': opacity,
  };
  return {
    ...style,
    sources: {
      ...style.sources,
      pin: { type: 'geojson', data: { type: 'Point', coordinates: center } },
    },
    layers: [...style.layers, { id: 'pin', type: 'circle', source: 'pin', paint }],
  };
}

interface Props extends CanvasProps {
  Canvas: ComponentType<CanvasProps>;
  credit: string;
  /** Set while the pin is being moved: it then stays in the middle, and the map moves beneath it. */
  onPlace?: (pin: Position) => void;
}

/** A map that fills its screen, to pan and zoom. */
export function OpenMap({ Canvas, view, credit, onFail, onPlace }: Props): ReactElement {
  const placing = onPlace !== undefined;
  const style = useMemo(() => withPin(view, placing ? 0.4 : 1), [view, placing]);
  const [minZoom, maxZoom] = ZOOMS[view.base];
  const [camera, setCamera] = useState<Camera>(view);
  const seen = useRef<Camera>(view);
  const zoomBy = (step: number): void => {
    const { center, zoom } = seen.current;
    setCamera({ center, zoom: Math.min(maxZoom, Math.max(minZoom, zoom + step)) });
  };
  const onMove = (moved: Camera): void => {
    seen.current = moved;
    const [lon, lat] = moved.center;
    const shifted = Math.hypot(lon - view.center[0], lat - view.center[1]) > 1e-6;
    if (shifted) onPlace?.({ lat, lon });
  };
  return (
    <View className="flex-1 bg-field">
      <Canvas
        view={{ base: view.base, style, center: camera.center, zoom: camera.zoom }}
        gestures={{ minZoom, maxZoom, onMove }}
        onFail={onFail}
      />
      {placing && <CentrePin />}
      <View className="absolute right-3 top-3 gap-2">
        <IconButton
          plain
          icon="plus"
          label={t('venue.pin.zoomIn')}
          onPress={() => zoomBy(1)}
          className="bg-card"
        />
        <IconButton
          plain
          icon="minus"
          label={t('venue.pin.zoomOut')}
          onPress={() => zoomBy(-1)}
          className="bg-card"
        />
      </View>
      <MapCredit credit={credit} />
    </View>
  );
}
