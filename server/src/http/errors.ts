import type { FastifyError, FastifyInstance } from 'fastify';
import { sqlFault } from '../db/database';
import type { Services } from '../services';
import { invalid, notFound, Refusal } from './refusal';

const FOREIGN_KEY_VIOLATION = '23503';

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  // What the write pointed at was deleted by someone else in the same moment.
  if (sqlFault(error).code === FOREIGN_KEY_VIOLATION) return notFound('item');
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new Refusal(413, { code: 'too_large', message: 'That request is too large.' });
  }
  if (status === 404) return notFound('address');
  if (status >= 400 && status < 500) {
    return invalid({ body: 'Send the request as JSON, with Content-Type: application/json.' });
  }
  return null;
}

/** Gives every failure the API's one error shape. */
export function answerErrors(app: FastifyInstance, services: Services): void {
  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    const refusal = refusalFor(error);
    if (refusal) return reply.code(refusal.status).send({ error: refusal.problem });
    services.logFault(error);
    const message = 'Something went wrong on our side. Try again.';
    return reply.code(500).send({ error: { code: 'server_fault', message } });
  });
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
}
