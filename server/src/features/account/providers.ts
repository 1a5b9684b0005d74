import { newcomer } from '@food/core';
import { SignJWT } from 'jose';
import * as oidc from 'openid-client';
import { z } from 'zod';
import type { Services } from '../../platform/services';
import type { AppleKey, Provider } from '../../platform/account-settings';

export const CALLBACK_PATH = '/v1/auth/social/callback';

const APPLE_AUDIENCE = 'https://appleid.apple.com';
const TIMEOUT_SECONDS = 10;

/** What ties a provider's answer to the request that it answers. */
interface Checks {
  state: string;
  nonce: string;
  pkceVerifier: string;
}

export interface Identity {
  subject: string;
  suggestedName: string | null;
  revocableToken: string | null;
}

export function providerOf({ settings }: Services, id: string | undefined): Provider | undefined {
  return settings.account.providers.find((provider) => provider.id === id);
}

function isApple(provider: Provider): boolean {
  return typeof provider.credential !== 'string';
}

async function signAppleSecret(clientId: string, key: AppleKey): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: key.keyId })
    .setIssuer(key.teamId)
    .setSubject(clientId)
    .setAudience(APPLE_AUDIENCE)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(key.privateKey);
}

async function discover({ issuer, clientId, credential }: Provider): Promise<oidc.Configuration> {
  const secret =
    typeof credential === 'string' ? credential : await signAppleSecret(clientId, credential);
  return oidc.discovery(issuer, clientId, secret, undefined, {
    timeout: TIMEOUT_SECONDS,
    // The settings allow plain HTTP on loopback alone. The library marks the switch as deprecated
    // only to make it stand out.
    // eslint-disable-next-line @typescript-eslint/no-deprecated
    execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
  });
}

export async function authorizationUrl(provider: Provider, checks: Checks): Promise<string> {
  const url = oidc.buildAuthorizationUrl(await discover(provider), {
    redirect_uri: provider.publicUrl + CALLBACK_PATH,
    state: checks.state,
    nonce: checks.nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(checks.pkceVerifier),
    code_challenge_method: 'S256',
    // Apple has a scope of its own for the name, and gives it only by a form post.
    ...(isApple(provider)
      ? { scope: 'openid name', response_mode: 'form_post' }
      : { scope: 'openid profile' }),
  });
  // Apple documents `%20` between scopes, and not `+`.
  return url.href.replaceAll('+', '%20');
}

const appleUser = z.object({
  name: z.object({ firstName: z.string().nullish(), lastName: z.string().nullish() }),
});

/** Apple keeps the name out of the ID token. It posts it as JSON, at the first sign-in alone. */
function nameInForm(answer: URLSearchParams): string | null {
  try {
    const { firstName, lastName } = appleUser.parse(JSON.parse(answer.get('user') ?? '')).name;
    return [firstName, lastName].join(' ');
  } catch {
    return null;
  }
}

/** Who the provider says signed in, from the parameters of its redirect or form post. */
export async function identify(
  provider: Provider,
  answer: URLSearchParams,
  checks: Checks,
): Promise<Identity> {
  const tokens = await oidc.authorizationCodeGrant(
    await discover(provider),
    new URL(`${provider.publicUrl}${CALLBACK_PATH}?${answer.toString()}`),
    {
      expectedState: checks.state,
      expectedNonce: checks.nonce,
      pkceCodeVerifier: checks.pkceVerifier,
    },
  );
  const claims = tokens.claims();
  if (!claims) throw new Error(`${provider.name} sent no ID token`);
  const name = isApple(provider) ? nameInForm(answer) : claims.name;
  return {
    subject: claims.sub,
    suggestedName: newcomer.shape.displayName.safeParse(name).data ?? null,
    revocableToken: (isApple(provider) && tokens.refresh_token) || null,
  };
}

export async function revoke(provider: Provider, token: string): Promise<void> {
  await oidc.tokenRevocation(await discover(provider), token, { token_type_hint: 'refresh_token' });
}
