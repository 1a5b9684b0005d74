import type { SocialFailure } from '@food/core';

/** A one-time code, and the secret which shows that this app asked for it. */
export interface SocialProof {
  code: string;
  verifier: string;
}

export type Arrival = SocialProof | { failure: SocialFailure };

/** Reads the address that a provider's page led back to. */
export function arrivalAt(address: string, verifier: string): Arrival {
  const query = new URL(address).searchParams;
  const [code, error] = [query.get('code'), query.get('error')];
  if (code) return { code, verifier };
  return { failure: error === 'declined' || error === 'expired' ? error : 'failed' };
}
