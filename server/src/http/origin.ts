import type { FastifyRequest } from 'fastify';
import type { Settings } from '../platform/settings';

/** Where links to this server start, without a closing slash. */
export function publicOrigin({ publicUrl }: Settings, { protocol, host }: FastifyRequest): string {
  return publicUrl ?? `${protocol}://${host}`;
}
