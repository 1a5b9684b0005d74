import { api } from '@food/core';
import { apiUrl } from '@/lib/api/address';
import { http } from '@/lib/api/client';
import { reportCrash } from '@/lib/crash';
import { readToken, saveToken } from '@/lib/storage/token';
import { useConnection } from '@/stores/connection';

// A token stays in the keychain, where it signs nobody in, until the server has ended it.

const KEY = 'session.signedOut';

async function waiting(): Promise<string[]> {
  return (await readToken(KEY))?.split(' ') ?? [];
}

let lastChange = Promise.resolve();

function change(edit: (tokens: string[]) => string[]): Promise<void> {
  lastChange = lastChange
    .then(async () => saveToken(edit(await waiting()).join(' ') || null, KEY))
    .catch(reportCrash);
  return lastChange;
}

async function send(token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': false };
  const answer = await http
    .request<unknown>({ method: api.signOut.method, url: apiUrl(api.signOut.path), headers })
    .catch(() => null);
  // A Wi-Fi sign-in page answers 200 too, but not with JSON.
  const isOver = answer && [200, 401].includes(answer.status) && typeof answer.data === 'object';
  if (isOver) await change((tokens) => tokens.filter((other) => other !== token));
}

export function sendSignOuts(): void {
  if (!useConnection.getState().network) return;
  waiting()
    .then((tokens) => Promise.all(tokens.map(send)))
    .catch(reportCrash);
}

/** Now, or whenever the server can next be reached. */
export function endOnServer(token: string): void {
  void change((tokens) => [...tokens, token]).then(sendSignOuts);
}
