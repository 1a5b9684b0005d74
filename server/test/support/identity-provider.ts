import { OAuth2Server } from 'oauth2-mock-server';

/** An OpenID provider on loopback that lets in whoever `claims` names, without asking. */
export async function startIdentityProvider() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  const url = `http://127.0.0.1:${server.address().port}`;
  server.issuer.url = url;
  const provider = {
    url,
    claims: { sub: 'someone' },
    settings: {
      OIDC_LOCAL_ISSUER: url,
      OIDC_LOCAL_CLIENT_ID: 'food',
      OIDC_LOCAL_CLIENT_SECRET: 'secret',
      OIDC_LOCAL_NAME: 'Local ID',
    },
    /** The next visit comes back with this error in place of a code. */
    refuseNext(error) {
      server.service.once('beforeAuthorizeRedirect', ({ url: { searchParams } }) => {
        searchParams.delete('code');
        searchParams.set('error', error);
      });
    },
    stop: () => server.stop(),
  };
  server.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, provider.claims));
  return provider;
}
