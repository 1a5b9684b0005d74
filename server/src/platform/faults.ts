import { DrizzleQueryError } from 'drizzle-orm';
import type { Mode } from './settings';

interface Fault extends Error {
  code?: unknown;
  constraint?: unknown;
}

/** An error and its causes, outermost first. */
function chainOf(error: unknown): Fault[] {
  return error instanceof Error ? [error, ...chainOf(error.cause)] : [];
}

/** A lost network connection; PostgreSQL shutting down, starting up, full or too busy. */
const OUTAGE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|57P0[123]|0800[0-7]|53300|55P03|57014|40P01)$/;
/** pg gives these no code. */
const OUTAGE_MESSAGE = /^(Connection terminated|Client has encountered|timeout exceeded when)/;

/** Whether the database or the media store is away, so that trying again later can succeed. */
export function isOutage(error: unknown): boolean {
  return chainOf(error).some(
    ({ code, message }) => OUTAGE_CODE.test(String(code)) || OUTAGE_MESSAGE.test(message),
  );
}

/** For the operator's terminal. Drizzle's own message is the statement with all its values. */
export function reasonOf(error: unknown): string {
  const fault = chainOf(error).find((link) => !(link instanceof DrizzleQueryError));
  return fault ? fault.message || String(fault.code) : String(error);
}

function framesOf({ stack = '', message }: Fault): string[] {
  const afterMessage = stack.includes(message) ? stack.replace(message, '') : '';
  return afterMessage.match(/(?<=^ {4}at ).*/gm) ?? [];
}

/** One line of JSON. */
export function log(event: string, details: object = {}): void {
  console.log(JSON.stringify({ time: new Date().toISOString(), event, ...details }));
}

const OUTAGE_LOG_INTERVAL_MS = 10_000;

/** A message can quote a token or what a diner wrote, so production logs the kind and place alone. */
export function faultLogger(mode: Mode): (error: unknown) => void {
  let quietUntil = 0;
  return (error) => {
    const outage = isOutage(error);
    if (outage && Date.now() < quietUntil) return;
    if (outage) quietUntil = Date.now() + OUTAGE_LOG_INTERVAL_MS;
    log(outage ? 'outage' : 'fault', {
      ...(mode !== 'production' && { reason: reasonOf(error) }),
      causes: chainOf(error).map((fault) => ({
        kind: fault.constructor.name,
        code: fault.code,
        constraint: fault.constraint,
        frames: framesOf(fault),
      })),
    });
  };
}
