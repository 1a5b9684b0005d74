import type { PhotoSize } from '@food/core';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The server's address, without a closing slash. Throws where it is missing or unsafe. */
export function serverAddress(): string {
  const setting: unknown = Constants.expoConfig?.extra?.apiUrl;
  const address = typeof setting === 'string' ? setting.trim().replace(/\/+$/, '') : '';
  if (Platform.OS === 'web') return (__DEV__ && address) || window.location.origin;
  if (!address) throw new Error('This build has no server address.');
  if (!__DEV__ && !/^https:\/\//i.test(address)) {
    throw new Error('A release build talks to its server over HTTPS only.');
  }
  return address;
}

/** The full address of a path of the API, such as `/me`. */
export function apiUrl(path: string): string {
  return `${serverAddress()}/v1${path}`;
}

export function mediaUrl(path: string, size: PhotoSize): string {
  return apiUrl(`/media/${path}?size=${size}`);
}
