import { reasonFor, SetupProblem } from '@mileage/server/setup-problem';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/mileage_dev';

const NO_SUCH_DATABASE = '3D000';
const ADVICE =
  'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE, with a user who may create databases.';

function parse(databaseUrl: string): URL {
  if (/^postgres(ql)?:\/\//.test(databaseUrl) && URL.canParse(databaseUrl))
    return new URL(databaseUrl);
  throw new SetupProblem(`DATABASE_URL is not a PostgreSQL address.\n${ADVICE}`);
}

/** The address of another database on the same PostgreSQL. */
export function siblingDatabase(databaseUrl: string, name: string): string {
  const url = parse(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function execute(databaseUrl: string, statement: string) {
  const shown = parse(databaseUrl);
  shown.password &&= '***';
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    const problem = `Can't use PostgreSQL at ${shown.href} (${reasonFor(cause)}).\n${ADVICE}`;
    throw new SetupProblem(problem, { cause });
  } finally {
    await client.end();
  }
}

const quotedName = (databaseUrl: string) =>
  escapeIdentifier(decodeURIComponent(parse(databaseUrl).pathname.slice(1)));

const administer = (databaseUrl: string, statement: string) =>
  execute(siblingDatabase(databaseUrl, 'postgres'), statement);

export const checkPostgres = () => administer(DATABASE_URL, 'select 1');

export const createDatabase = (databaseUrl: string) =>
  administer(
    databaseUrl,
    `create database ${quotedName(databaseUrl)} template template0 encoding 'UTF8'`,
  );

export const dropDatabase = (databaseUrl: string) =>
  administer(databaseUrl, `drop database if exists ${quotedName(databaseUrl)} with (force)`);

export async function createDatabaseIfMissing(databaseUrl: string) {
  try {
    await execute(databaseUrl, 'select 1');
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof DatabaseError && cause.code === NO_SUCH_DATABASE)) throw error;
    await createDatabase(databaseUrl);
  }
}
