// The phone's side of the data layer. jest-expo brings an in-memory file system of its own.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));

jest.mock('expo-secure-store', () => {
  const keychain = (globalThis.keychain ??= new Map());
  return {
    getItem: (key) => keychain.get(key) ?? null,
    setItem: (key, value) => void keychain.set(key, value),
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-network', () => {
  const listeners = new Set();
  let state = { isConnected: true };
  return {
    getNetworkStateAsync: async () => state,
    addNetworkStateListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setConnected(isConnected) {
      state = { isConnected };
      listeners.forEach((listener) => listener(state));
    },
  };
});

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {
    version: '0.1.0',
    scheme: 'fooddiscovery',
    extra: { apiUrl: 'https://api.test' },
  };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
