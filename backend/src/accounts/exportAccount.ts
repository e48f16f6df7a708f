import fs from 'node:fs';
import path from 'node:path';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Services } from '../http/routes';
import { accountFolder } from './accountFolder';
import { readAccountRows, tablesOfAccounts, type Row } from './accountTables';

/** Sign-in secrets, and summaries that only repeat the readings. */
const LEFT_OUT_TABLES = new Set(['tokens', 'authorization_codes', 'roll_ups']);
const LEFT_OUT_COLUMN = /^account_id$|hash$/;
/** Columns that hold a JSON document as text. */
const JSON_COLUMNS = new Set(['body', 'facts']);
/** A phone holds the download in memory, and an account's terrain can run to gigabytes. */
const MAX_FILE_BYTES = 100e6;
const LEFT_OUT_NOTE =
  'These files are too large for this download. Whoever runs the server can copy them for you.';

interface Entry {
  file: ZipPassThrough | ZipDeflate;
  content: Iterable<string> | AsyncIterable<string | Buffer>;
}

function toJsonLines(rows: Row[]): string[] {
  const columns = Object.keys(rows[0] ?? {}).filter((column) => !LEFT_OUT_COLUMN.test(column));
  return rows.map((row) => {
    const fields: Row = {};
    for (const column of columns) {
      const value = row[column];
      fields[column] = typeof value === 'string' && JSON_COLUMNS.has(column) ? JSON.parse(value) : value;
    }
    return JSON.stringify(fields);
  });
}

async function* asJsonArray(pages: AsyncIterable<Row[]>): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const rows of pages) {
    yield separator + toJsonLines(rows).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

async function filesBySize(folder: string): Promise<{ name: string; source: string; size: number }[]> {
  if (!fs.existsSync(folder)) return [];
  const items = await fs.promises.readdir(folder, { recursive: true, withFileTypes: true });
  const files = items
    .filter((item) => item.isFile())
    .map(async (item) => {
      const source = path.join(item.parentPath, item.name);
      const name = ['files', ...path.relative(folder, source).split(path.sep)].join('/');
      return { name, source, size: (await fs.promises.stat(source)).size };
    });
  return (await Promise.all(files)).sort((first, second) => first.size - second.size);
}

async function* entriesOf({ db, config }: Services, accountId: string): AsyncGenerator<Entry> {
  const account = await db
    .selectFrom('accounts')
    .select(['id', 'email', 'createdAt'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  yield { file: new ZipDeflate('account.json'), content: [JSON.stringify(account, null, 2)] };

  for (const table of await tablesOfAccounts(db)) {
    if (LEFT_OUT_TABLES.has(table)) continue;
    const content = asJsonArray(readAccountRows(db, table, accountId));
    yield { file: new ZipDeflate(`${table}.json`, { level: 1 }), content };
  }

  let bytesLeft = MAX_FILE_BYTES;
  const leftOut: string[] = [];
  for (const { name, source, size } of await filesBySize(accountFolder(config, accountId))) {
    bytesLeft -= size;
    if (bytesLeft < 0) leftOut.push(name);
    // Images and elevation files are compressed already.
    else yield { file: new ZipPassThrough(name), content: fs.createReadStream(source) };
  }
  if (leftOut.length > 0)
    yield { file: new ZipDeflate('left-out.txt'), content: [[LEFT_OUT_NOTE, ...leftOut].join('\n')] };
}

/** All that the server holds of an account as a ZIP file, made only as fast as it is read. */
export async function* exportAccount(services: Services, accountId: string): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  for await (const { file, content } of entriesOf(services, accountId)) {
    zip.add(file);
    for await (const part of content) {
      file.push(Buffer.from(part));
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
