import { z } from 'zod';
import { recordId, text } from '../records/fields';

export const IMPORTS_PATH = '/api/imports';

export const IMPORT_LIMITS = {
  bytes: 10_000_000,
  unpackedBytes: 80_000_000,
  rows: 100_000,
  columns: 200,
  tables: 200,
  suppliers: 1000,
  questions: 3000,
};
export const TOO_LARGE = `is over ${IMPORT_LIMITS.bytes / 1e6} MB. Split it by season.`;

/** The user's answers and corrections, by the id of the decision. */
const answersSchema = z.record(z.string().max(200), z.string().max(200));
export type Answers = z.infer<typeof answersSchema>;

export const previewRequestSchema = z.object({
  fileName: text(255).min(1),
  /** The file's bytes in base64. */
  content: z.string(),
  answers: answersSchema.default({}),
  /** For messages, and the first guess where the file names no unit. */
  system: z.enum(['us', 'metric']).default('us'),
});
export type PreviewRequest = z.infer<typeof previewRequestSchema>;

export const importRequestSchema = previewRequestSchema.extend({
  /** Made by the device, so that a repeated request imports once. */
  id: recordId,
  /** Of the preview that the user agreed to. */
  fingerprint: z.string().max(64),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

/** A guess that the user may correct, or a question. */
const decisionSchema = z.object({
  id: z.string(),
  label: z.string(),
  detail: z.string().optional(),
  /** Empty where the answer is a typed number. */
  options: z.array(z.object({ value: z.string(), label: z.string() })),
  /** Null until a question is answered. */
  answer: z.string().nullable(),
  error: z.string().optional(),
});
export type Decision = z.infer<typeof decisionSchema>;
export type Option = Decision['options'][number];

/** `sheet` is empty for a text file, and `row` is null for a note on more than one row. */
const rowNoteSchema = z.object({ sheet: z.string(), row: z.int().nullable(), message: z.string() });
export type RowNote = z.infer<typeof rowNoteSchema>;

const problemSchema = rowNoteSchema.extend({ isLeftOut: z.boolean() });
export type Problem = z.infer<typeof problemSchema>;

const countsSchema = z.object({ loads: z.int(), gallons: z.number(), payments: z.int(), barrels: z.int() });
export type ImportCounts = z.infer<typeof countsSchema>;

const totalsSchema = countsSchema.extend({
  averageBrix: z.number().nullable(),
  valueCents: z.int(),
  paidCents: z.int(),
  netLb: z.number(),
});
export type ImportTotals = z.infer<typeof totalsSchema>;

const balanceChangeSchema = z.object({
  name: z.string(),
  isNew: z.boolean(),
  beforeCents: z.int(),
  /** Null while it depends on an open question. */
  afterCents: z.int().nullable(),
  /** What the figures alone do not say. */
  remarks: z.array(z.string()),
});
export type BalanceChange = z.infer<typeof balanceChangeSchema>;

const tablePreviewSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Its first records, as they were understood. */
  examples: z.array(z.string()),
  guesses: z.array(decisionSchema),
  columns: z.array(decisionSchema),
});
export type TablePreview = z.infer<typeof tablePreviewSchema>;

/** The totals are of what would be added. */
export const previewSchema = totalsSchema.extend({
  problems: z.array(problemSchema),
  questions: z.array(decisionSchema),
  seasons: z.array(totalsSchema.extend({ year: z.int() })),
  balances: z.array(balanceChangeSchema),
  /** Rows that the log holds already. */
  duplicates: z.array(rowNoteSchema),
  /** Titles, totals and repeated headings. */
  otherRows: z.array(rowNoteSchema),
  tables: z.array(tablePreviewSchema),
  /** Who each name is that the log does not know. */
  names: z.array(decisionSchema),
  fingerprint: z.string(),
});
export type ImportPreview = z.infer<typeof previewSchema>;

export const pastImportSchema = countsSchema.extend({
  id: z.string(),
  fileName: z.string(),
  importedAt: z.int(),
  undoneAt: z.int().nullable(),
});
export type PastImport = z.infer<typeof pastImportSchema>;
