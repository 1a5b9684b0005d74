import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** The PostgreSQL that tests may create databases on. Without it they use the embedded one. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function run(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the tests' PostgreSQL. */
export async function createDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}
