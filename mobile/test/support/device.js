// The phone around the app, as the native modules' sources describe it.
import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';

const listeners = { change: new Set(), url: new Set() };
function listen(event, listener) {
  listeners[event]?.add(listener);
  return { remove: () => listeners[event]?.delete(listener) };
}
AppState.addEventListener.mockImplementation(listen);
Linking.addEventListener.mockImplementation(listen);

const emit = (event, value) => [...listeners[event]].forEach((listener) => listener(value));

/** A system dialog, or Settings, takes the front and gives it back. */
export function leaveAndReturn() {
  emit('change', Platform.OS === 'ios' ? 'inactive' : 'background');
  emit('change', 'active');
}

export const openLink = (url) => act(async () => emit('url', { url }));

/** iOS announces the keyboard beforehand; Android only afterwards. */
export function moveKeyboard(height, screenHeight) {
  const endCoordinates = { screenX: 0, screenY: screenHeight - height, width: 375, height };
  const move = height > 0 ? 'Show' : 'Hide';
  return act(async () => {
    for (const when of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
      DeviceEventEmitter.emit(`keyboard${when}${move}`, { endCoordinates, duration: 0 });
    }
  });
}

export const location = {};
beforeEach(() =>
  Object.assign(location, {
    status: 'undetermined',
    answer: 'granted',
    on: true,
    prompts: 0,
    dialogs: 0,
  }),
);

const permission = async () => ({
  status: location.status,
  granted: location.status === 'granted',
});

/** For expo-location, after `LocationModule.kt` and `LocationModule.swift`. */
export const locationModule = {
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync() {
    if (location.status === 'undetermined') {
      location.prompts += 1;
      location.status = location.answer;
      leaveAndReturn();
    }
    return permission();
  },
  getLastKnownPositionAsync: async () => null,
  async getCurrentPositionAsync({ mayShowUserSettingsDialog = true }) {
    if (location.on) return { coords: { latitude: 38.7, longitude: -9.1, accuracy: 10 } };
    if (Platform.OS === 'android' && mayShowUserSettingsDialog) {
      location.dialogs += 1;
      setTimeout(leaveAndReturn);
    }
    throw new Error('Location services are off');
  },
};
