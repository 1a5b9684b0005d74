// A browser has no keychain.

/** The sign-in's token, or those of sign-outs that the server has not heard of yet. */
type Key = 'session.token' | 'session.signedOut';

export async function readToken(key: Key = 'session.token'): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function saveToken(token: string | null, key: Key = 'session.token'): Promise<void> {
  if (token === null) localStorage.removeItem(key);
  else localStorage.setItem(key, token);
}
