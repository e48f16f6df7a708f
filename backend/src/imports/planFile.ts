import { createHash } from 'node:crypto';
import { planImport, type ImportPlan, type PlanOptions } from '@sugarhouse/core/imports/plan/planImport';
import { IMPORT_LIMITS, TOO_LARGE } from '@sugarhouse/core/imports/protocol';
import { ImportRefusal, type Sheet } from '@sugarhouse/core/imports/sheet';
import { HttpError } from '../http/errors';
import { readText } from './readText';
import { readWorkbook } from './readWorkbook';

export interface FileJob extends Omit<PlanOptions, 'digest' | 'importId'> {
  /** Null for a preview, whose records are not wanted. */
  importId: string | null;
  fileName: string;
  bytes: Uint8Array;
}

const ZIP = '504b0304';
const COMPOUND_FILE = 'd0cf11e0';

/** Stored records carry ids made by this, and a later import finds them by it, so it must never change. */
const digest = (text: string): string => createHash('sha256').update(text).digest('base64url').slice(0, 22);

/** Goes by what the file holds, since exports are often misnamed. */
async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  if (bytes.length > IMPORT_LIMITS.bytes) throw new ImportRefusal(TOO_LARGE);
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const signature = buffer.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE) {
    throw new ImportRefusal(
      'is an old .xls file, or has a password. Save it as .xlsx or CSV, with no password.',
    );
  }
  return signature === ZIP ? readWorkbook(bytes) : [readText(buffer)];
}

/** Slow for a large file, so the server runs it on a thread. A refusal names the file. */
export async function planFile({ fileName, bytes, importId, ...options }: FileJob): Promise<ImportPlan> {
  try {
    const plan = planImport(await readSheets(bytes), { ...options, digest, importId: importId ?? 'preview' });
    return importId === null ? { ...plan, drafts: [] } : plan;
  } catch (error) {
    throw error instanceof ImportRefusal ? new HttpError(422, `${fileName} ${error.message}`) : error;
  }
}
