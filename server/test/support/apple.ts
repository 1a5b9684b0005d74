import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { exportJWK, jwtVerify, SignJWT } from 'jose';

const [CLIENT_ID, TEAM_ID, KEY_ID] = ['app.fooddiscovery.web', 'TEAM123456', 'KEY1234567'];
const SIX_MONTHS_SECONDS = 15_777_000;
const SCOPES = ['openid', 'name', 'email'];

/**
 * A stand-in for Sign in with Apple, written from its REST API reference. It shows that we do what
 * that describes, and not that Apple accepts it.
 */
export async function startApple() {
  const developerKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const codes = new Map();
  const refreshTokens = new Map();
  const authorized = new Set();
  const app = Fastify();
  await app.register(formbody);

  async function checkClient({ body }, reply) {
    if (apple.down) return reply.code(503).send();
    const verified = await jwtVerify(body.client_secret ?? '', developerKey.publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      subject: CLIENT_ID,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    const valid =
      body.client_id === CLIENT_ID &&
      verified?.protectedHeader.kid === KEY_ID &&
      verified.payload.exp - Date.now() / 1000 <= SIX_MONTHS_SECONDS;
    if (!valid) return reply.code(400).send({ error: 'invalid_client' });
  }

  app.get('/.well-known/openid-configuration', () => ({
    issuer,
    authorization_endpoint: `${issuer}/auth/authorize`,
    token_endpoint: `${issuer}/auth/token`,
    revocation_endpoint: `${issuer}/auth/revoke`,
    jwks_uri: `${issuer}/auth/keys`,
    id_token_signing_alg_values_supported: ['RS256'],
    token_endpoint_auth_methods_supported: ['client_secret_post'],
  }));
  app.get('/auth/keys', async () => ({ keys: [await exportJWK(signingKey.publicKey)] }));

  app.post('/auth/token', { preHandler: checkClient }, async ({ body }, reply) => {
    const grant = codes.get(body.code);
    codes.delete(body.code);
    const fits =
      body.grant_type === 'authorization_code' &&
      grant?.redirect_uri === body.redirect_uri &&
      grant.code_challenge === hash('sha256', body.code_verifier ?? '', 'base64url');
    if (!fits) return reply.code(400).send({ error: 'invalid_grant' });
    const refreshToken = randomUUID();
    refreshTokens.set(refreshToken, grant.sub);
    return {
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: await new SignJWT({ sub: grant.sub, nonce: grant.nonce })
        .setProtectedHeader({ alg: 'RS256' })
        .setIssuer(issuer)
        .setAudience(CLIENT_ID)
        .setIssuedAt()
        .setExpirationTime('10m')
        .sign(signingKey.privateKey),
    };
  });

  // A token that is no longer valid is answered with 200 too.
  app.post('/auth/revoke', { preHandler: checkClient }, ({ body }, reply) => {
    if (body.token_type_hint === 'refresh_token') authorized.delete(refreshTokens.get(body.token));
    refreshTokens.delete(body.token);
    return reply.send();
  });

  const issuer = await app.listen({ host: '127.0.0.1', port: 0 });
  const apple = {
    down: false,
    settings: {
      OIDC_APPLE_ISSUER: issuer,
      OIDC_APPLE_CLIENT_ID: CLIENT_ID,
      OIDC_APPLE_TEAM_ID: TEAM_ID,
      OIDC_APPLE_KEY_ID: KEY_ID,
      OIDC_APPLE_PRIVATE_KEY: developerKey.privateKey
        .export({ type: 'pkcs8', format: 'pem' })
        .replaceAll('\n', '\\n'),
    },
    /** Whether the person still finds our app among those that use their Apple account. */
    hasAuthorized: (sub) => authorized.has(sub),
    /** What the person does on Apple's page. Gives the form that the page then posts. */
    authorize(address, { sub, name, cancels }) {
      const query = Object.fromEntries(new URL(address).searchParams);
      const scopes = /[?&]scope=([^&]*)/.exec(address)[1].split('%20');
      const valid =
        address.startsWith(`${issuer}/auth/authorize?`) &&
        query.client_id === CLIENT_ID &&
        query.response_type === 'code' &&
        query.response_mode === 'form_post' &&
        scopes.every((scope) => SCOPES.includes(scope));
      if (!valid) throw new Error(`invalid_request: ${address}`);
      const { state, redirect_uri: action } = query;
      if (cancels) return { action, fields: { state, error: 'user_cancelled_authorize' } };

      const code = randomUUID();
      codes.set(code, { ...query, sub });
      const first = !authorized.has(sub) && scopes.includes('name');
      authorized.add(sub);
      return { action, fields: { state, code, ...(first && { user: JSON.stringify({ name }) }) } };
    },
    stop: () => app.close(),
  };
  return apple;
}
