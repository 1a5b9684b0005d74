import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../platform/settings';

/** The addresses that open in the app. Android takes the same from `mobile/app.config.ts`. */
export const APP_LINK_STARTS = [
  '/g/',
  '/p/',
  '/guides/',
  '/venues/',
  '/dishes/',
  '/posts/',
  '/diners/',
  '/tables/',
];

/** The files by which phones learn that the app may open this server's links; 404 until they are set. */
export function mountAssociations(app: FastifyInstance, { phoneApp }: Settings): void {
  const { id, iosTeamId, androidCertificates } = phoneApp;
  const options = { schema: { hide: true } };
  if (iosTeamId) {
    const components = APP_LINK_STARTS.map((start) => ({ '/': `${start}*` }));
    app.get('/.well-known/apple-app-site-association', options, () => ({
      applinks: { details: [{ appIDs: [`${iosTeamId}.${id}`], components }] },
    }));
  }
  if (androidCertificates.length > 0) {
    app.get('/.well-known/assetlinks.json', options, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: id,
          sha256_cert_fingerprints: androidCertificates,
        },
      },
    ]);
  }
}
