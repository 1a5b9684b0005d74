import type { FastifyInstance } from 'fastify';
import type { Endpoint } from './endpoint';
import type { Services } from '../platform/services';

/** Scheduled work. It runs on one of the servers that share a database. */
export interface Job {
  name: string;
  cron: string;
  run: (services: Services) => Promise<void>;
}

/** A subcommand of `admin`. It fails by throwing an error whose message suits the operator. */
export interface Command {
  name: string;
  /** The name of its one argument, such as `FILE`. */
  argument?: string;
  summary: string;
  run: (services: Services, argument: string, print: (line: string) => void) => Promise<void>;
}

/** What a folder of `src` adds to the server. */
export interface Feature {
  endpoints?: Endpoint[];
  /** Runs before the server answers: for routes that are not JSON, and for state held in memory. */
  mount?: (app: FastifyInstance, services: Services) => Promise<void> | void;
  jobs?: Job[];
  commands?: Command[];
}
