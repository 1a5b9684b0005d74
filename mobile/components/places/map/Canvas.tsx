import { Camera, Map } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CanvasProps } from './view';

export function Canvas({
  view: { style, center, zoom },
  gestures,
  onFail,
}: CanvasProps): ReactElement {
  return (
    <Map
      style={StyleSheet.absoluteFill}
      mapStyle={style}
      // Android clips a texture to the card's corners, but not its default surface.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onRegionDidChange={({ nativeEvent }) => gestures?.onMove(nativeEvent)}
      onDidFailLoadingMap={onFail}
    >
      <Camera
        center={center}
        zoom={zoom}
        minZoom={gestures?.minZoom}
        maxZoom={gestures?.maxZoom}
        duration={0}
      />
    </Map>
  );
}
