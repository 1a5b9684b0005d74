import { importPKCS8, SignJWT } from 'jose';
import * as oidc from 'openid-client';
import type { AppleKey, Provider } from './settings';

export const CALLBACK_PATH = '/v1/auth/social/callback';

const APPLE_AUDIENCE = 'https://appleid.apple.com';
const TIMEOUT_SECONDS = 10;

/** What ties a provider's answer to the request that it answers. */
interface Checks {
  state: string;
  nonce: string;
  pkceVerifier: string;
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
    .sign(await importPKCS8(key.privateKey, 'ES256'));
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
  return oidc.buildAuthorizationUrl(await discover(provider), {
    redirect_uri: provider.publicUrl + CALLBACK_PATH,
    scope: 'openid',
    state: checks.state,
    nonce: checks.nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(checks.pkceVerifier),
    code_challenge_method: 'S256',
    ...(isApple(provider) && { response_mode: 'form_post' }),
  }).href;
}

/** Who the provider says signed in, from the parameters of its redirect or form post. */
export async function identify(
  provider: Provider,
  answer: URLSearchParams,
  checks: Checks,
): Promise<{ subject: string; revocableToken: string | null }> {
  const tokens = await oidc.authorizationCodeGrant(
    await discover(provider),
    new URL(`${provider.publicUrl}${CALLBACK_PATH}?${answer.toString()}`),
    {
      expectedState: checks.state,
      expectedNonce: checks.nonce,
      pkceCodeVerifier: checks.pkceVerifier,
    },
  );
  const subject = tokens.claims()?.sub;
  if (!subject) throw new Error(`${provider.name} sent no ID token`);
  return { subject, revocableToken: (isApple(provider) && tokens.refresh_token) || null };
}

/** Apple asks that an app gives up its access when the account is deleted. */
export async function revoke(provider: Provider, token: string): Promise<void> {
  await oidc.tokenRevocation(await discover(provider), token, { token_type_hint: 'refresh_token' });
}
