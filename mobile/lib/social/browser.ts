import { APP_SCHEME, SOCIAL_RETURN_PATH } from '@food/core';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { reportCrash } from '@/lib/crash';
import { arrivalAt, type Arrival } from './arrival';

export const CLIENT: 'phone' | 'web' = 'phone';

const RETURN_ADDRESS = `${APP_SCHEME}://${SOCIAL_RETURN_PATH}`;
/** In the keychain, since Android may end the app while the browser is in front. */
const VERIFIER_KEY = 'social.verifier';

let listener: ((arrival: Arrival) => void) | undefined;
let launchLinkRead = false;

// iOS gives the address as the browser's result. Android gives it as a link, and mostly as the
// result too, so the verifier is taken at once and only the first of the two finds it.
function arrive(address: string | null): void {
  if (!address?.startsWith(RETURN_ADDRESS)) return;
  const verifier = SecureStore.getItem(VERIFIER_KEY);
  if (!verifier) return;
  SecureStore.setItem(VERIFIER_KEY, '');
  listener?.(arrivalAt(address, verifier));
}

/** Opens the provider's page. What comes of it goes to `watchArrivals`. */
export async function visitProvider(address: string, verifier: string): Promise<void> {
  await SecureStore.setItemAsync(VERIFIER_KEY, verifier);
  const result = await openAuthSessionAsync(address, RETURN_ADDRESS);
  if (result.type === 'success') arrive(result.url);
}

/** Returns how to stop. */
export function watchArrivals(onArrival: (arrival: Arrival) => void): () => void {
  listener = onArrival;
  if (!launchLinkRead) Linking.getInitialURL().then(arrive).catch(reportCrash);
  launchLinkRead = true;
  const links = Linking.addEventListener('url', ({ url }) => arrive(url));
  return () => {
    listener = undefined;
    links.remove();
  };
}
