import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

import { ScriptError } from './environment';

const CONNECTION_TIMEOUT_MS = 5000;

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `task` on the `postgres` maintenance database of the server in `databaseUrl`. */
async function withMaintenanceClient(
  databaseUrl: string,
  task: (client: Client) => Promise<unknown>,
): Promise<void> {
  // libpq, which the API uses, defaults to the system user; node-postgres only reads variables.
  process.env.PGUSER ??= userInfo().username;
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ScriptError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}): start it, or set DATABASE_URL to a server where you can create databases.`,
    );
  }
  try {
    await task(client);
  } finally {
    await client.end();
  }
}

export function requirePostgres(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, (client) => client.query('SELECT 1'));
}

export function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return withMaintenanceClient(databaseUrl, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  );
}
