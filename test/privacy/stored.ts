import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { sql } from 'drizzle-orm';
import type { TestServer } from '../support/server';

/** Every row of every table in the catalog, as a dump spells it. The stand-in vendors' is apart. */
export async function dumpRows({ db }: TestServer) {
  const { rows: names } = await db.execute(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  const all: Record<string, string[]> = {};
  for (const { name } of names) {
    const { rows } = await db.execute(sql`select stored::text from ${sql.raw(name)} as stored`);
    all[name] = rows.map(({ stored }) => stored);
  }
  const { 'stand_ins.state': atVendors, ...tables } = all;
  return { tables, rows: Object.values(tables).flat(), atVendors };
}

export async function mediaFiles({ services: { mediaFolder } }: TestServer) {
  const entries = await readdir(mediaFolder, { recursive: true, withFileTypes: true });
  const paths = entries.filter((one) => one.isFile()).map((one) => join(one.parentPath, one.name));
  return Promise.all(
    paths.map(async (path) => ({
      path: relative(mediaFolder, path),
      content: await readFile(path, 'latin1'),
    })),
  );
}

/** A secret as it is, in hex, and in base64 at each of its three alignments. */
function spellings(secret: string | Uint8Array) {
  const bytes = Buffer.from(secret);
  const encoded = [0, 1, 2].flatMap((skip) =>
    ['base64', 'base64url'].map((encoding) =>
      bytes.subarray(skip).toString(encoding).replace(/.=*$/, ''),
    ),
  );
  return [bytes.toString('latin1'), bytes.toString('hex'), ...encoded];
}

/** The texts that give any of the secrets away. */
export function leaks(texts: string[], secrets: (string | Uint8Array)[]) {
  const needles = secrets.flatMap(spellings).map((needle) => needle.toLowerCase());
  return texts.filter((text) => needles.some((needle) => text.toLowerCase().includes(needle)));
}
