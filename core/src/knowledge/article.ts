import { z } from 'zod';

export const MAX_ARTICLES = 500;
export const MAX_BODY_LENGTH = 10_000;

const MAX_COLUMNS = 6;

/** Markdown pads every row to the header's width, so a short text could otherwise make millions of cells. */
const hasNarrowTables = (markdown: string): boolean =>
  markdown.split('\n').every((row) => row.split('|').length <= MAX_COLUMNS + 2);

const line = z.string().min(1).max(300);
const slug = z.string().regex(/^[a-z0-9-]{1,80}$/);
const facts = z.array(z.object({ label: line, value: line })).max(20);
const workedExample = z.object({ given: facts, results: facts.min(1) });

export const sourceSchema = z.object({
  name: line,
  url: z
    .string()
    .max(300)
    .regex(/^https?:\/\/\S+$/)
    .optional(),
});

/** A button that opens a screen of this app, by its address. */
export const linkSchema = z.object({ label: line, path: line.regex(/^\/\w[\w/?=&-]*$/) });

export const articleSchema = z.object({
  id: slug,
  topic: line,
  title: line,
  /** The short answer, as plain text. */
  answer: z.string().min(1).max(500),
  /** The rest, as Markdown. */
  body: z
    .string()
    .max(MAX_BODY_LENGTH)
    .refine(hasNarrowTables, `A table has at most ${MAX_COLUMNS} columns.`),
  tags: z.array(line).max(20),
  /** Decides between the app's copy and the server's. */
  updated: z.iso.date(),
  sources: z.array(sourceSchema).min(1).max(10),
  link: linkSchema,
  /** Worked out by the linked calculator. */
  example: z.object({ us: workedExample, metric: workedExample }).optional(),
  /** Names a video that ships with the app. */
  video: slug.optional(),
});

export const librarySchema = z.object({
  /** A hash of the articles. */
  edition: slug,
  articles: z.array(articleSchema).max(MAX_ARTICLES),
});

export type Article = z.infer<typeof articleSchema>;
export type Library = z.infer<typeof librarySchema>;
export type Source = z.infer<typeof sourceSchema>;
export type WorkedExample = z.infer<typeof workedExample>;
