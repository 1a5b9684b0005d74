import * as SecureStore from 'expo-secure-store';

/** The sign-in's token, or those of sign-outs that the server has not heard of yet. */
type Key = 'session.token' | 'session.signedOut';

export function readToken(key: Key = 'session.token'): Promise<string | null> {
  return SecureStore.getItemAsync(key);
}

export function saveToken(token: string | null, key: Key = 'session.token'): Promise<void> {
  return token === null ? SecureStore.deleteItemAsync(key) : SecureStore.setItemAsync(key, token);
}
