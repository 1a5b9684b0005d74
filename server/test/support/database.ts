import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** The PostgreSQL that tests may create databases on. Without it they use the embedded one. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function run(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A database on the tests' PostgreSQL: an empty one, or a copy of the one named `template`. */
export async function createDatabase(template = 'template1') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name} template ${template}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { name, url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}
