import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { sqlFault } from '../platform/db/database';
import { isOutage } from '../platform/faults';
import type { Services } from '../platform/services';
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
  if (status === 403 || status === 404) return notFound('address');
  if (status >= 400 && status < 500) {
    return invalid({ body: 'Send the request as JSON, with Content-Type: application/json.' });
  }
  return null;
}

export const UNAVAILABLE = new Refusal(503, {
  code: 'unavailable',
  message: 'The service is away for a moment. Try again.',
});
const SERVER_FAULT = new Refusal(500, {
  code: 'server_fault',
  message: 'Something went wrong on our side. Try again.',
});

const NO_ROOM = new Refusal(507, {
  code: 'storage_full',
  message: 'The server has no room for files right now. Try again later.',
});

function answerToFault(error: FastifyError): Refusal {
  if (['ENOSPC', 'EDQUOT'].includes(error.code)) return NO_ROOM;
  return isOutage(error) ? UNAVAILABLE : SERVER_FAULT;
}

export function refuse(reply: FastifyReply, { status, problem }: Refusal): void {
  // A route that sends files may have set these for its file already.
  reply.type('application/json').header('cache-control', 'no-store');
  void reply.code(status).send({ error: problem });
}

/** Gives every failure the API's one error shape. */
export function answerErrors(app: FastifyInstance, services: Services): void {
  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    const refusal = refusalFor(error);
    if (!refusal) services.logFault(error);
    refuse(reply, refusal ?? answerToFault(error));
  });
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
}
