import { SOCIAL_RETURN_PATH } from '@food/core';
import { arrivalAt, type Arrival } from './arrival';

export const CLIENT: 'phone' | 'web' = 'web';

const VERIFIER_KEY = 'social.verifier';
/** The link that the person had opened, which waits for the sign-in. */
const LINK_KEY = 'social.link';

function take(key: string): string | null {
  const value = sessionStorage.getItem(key);
  sessionStorage.removeItem(key);
  return value;
}

/** The whole page goes to the provider, since browsers block a pop-up that opens after a request. */
export async function visitProvider(address: string, verifier: string): Promise<void> {
  sessionStorage.setItem(VERIFIER_KEY, verifier);
  sessionStorage.setItem(LINK_KEY, window.location.href);
  window.location.assign(address);
}

export function watchArrivals(onArrival: (arrival: Arrival) => void): () => void {
  const { href, pathname } = window.location;
  if (pathname === `/${SOCIAL_RETURN_PATH}`) {
    window.history.replaceState(null, '', take(LINK_KEY) ?? '/');
    const verifier = take(VERIFIER_KEY);
    onArrival(verifier ? arrivalAt(href, verifier) : { failure: 'expired' });
  }
  return () => undefined;
}
