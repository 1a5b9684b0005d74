import { TurboModuleRegistry } from 'react-native';

/** Expo Go lacks MapLibre's native module, and there importing the library throws. */
export function hasMapEngine(): boolean {
  return TurboModuleRegistry.get('MLRNMapViewModule') !== null;
}
