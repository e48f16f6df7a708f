// Turns the Markdown files into the library that app and server both ship. Neither runs this.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {
  articleSchema,
  linkSchema,
  sourceSchema,
  type Article,
  type Library,
  type Source,
} from '@sugarhouse/core/knowledge/article';
import YAML from 'yaml';
import { z } from 'zod';
import { PACKAGE_ROOT } from '../../paths';
import { calculatorNamed, checkFigures, workExample } from './figures';

const ARTICLES_DIR = path.join(PACKAGE_ROOT, 'articles');

/** Each folder's heading, in the order shown. */
const TOPICS = {
  woods: 'Tapping and tubing',
  vacuum: 'Vacuum',
  sap: 'Sap',
  boiling: 'RO and boiling',
  syrup: 'Density and grade',
  selling: 'Barrels and the crop',
  'how-to': 'Using the app',
};

const LAYOUT = /^---\n(.*?)\n---\s+# ([^\n]+)\n\n(.+?)(?:\n\n(.*))?$/s;

const inputs = z.record(z.string(), z.union([z.number(), z.string(), z.boolean()]));
const frontMatter = z.strictObject({
  updated: z.string(),
  tags: z.array(z.coerce.string()),
  sources: z.array(z.string()),
  calculator: z.string().optional(),
  screen: linkSchema.optional(),
  example: inputs.optional(),
  figures: z.array(z.strictObject({ given: inputs, gives: z.record(z.string(), z.string()) })).default([]),
  video: z.string().optional(),
});

export function compileArticle(
  { id, topic, markdown }: { id: string; topic: string; markdown: string },
  knownSources: Record<string, Source>,
): Article {
  const lines = markdown.trim().split(/\r\n?|\n/);
  const parts = LAYOUT.exec(lines.map((line) => line.trimEnd()).join('\n'));
  if (!parts) throw new Error('it needs front matter, then a "# Question", then a short answer');
  const [, head = '', title, answer = '', body = ''] = parts;
  const {
    calculator: calculatorId,
    screen,
    example,
    figures,
    sources,
    ...rest
  } = frontMatter.parse(YAML.parse(head));
  if (!calculatorId && !screen) throw new Error('it needs a calculator or a screen to link to');
  const calculator = (): ReturnType<typeof calculatorNamed> => calculatorNamed(calculatorId);
  for (const quoted of figures) checkFigures(`${answer} ${body}`, calculator(), quoted);

  return articleSchema.parse({
    ...rest,
    id,
    topic,
    title,
    answer: answer.replaceAll('\n', ' '),
    body,
    sources: sources.map((name) => {
      if (!knownSources[name]) throw new Error(`sources.yaml has no "${name}"`);
      return knownSources[name];
    }),
    link: screen ?? { label: `Calculator: ${calculator().title}`, path: `/calculators/${calculatorId}` },
    ...(example && {
      example: {
        us: workExample(calculator(), example, 'us'),
        metric: workExample(calculator(), example, 'metric'),
      },
    }),
  });
}

export function compileLibrary(): Library {
  const read = (file: string): string => fs.readFileSync(path.join(ARTICLES_DIR, file), 'utf8');
  const sources = z.record(z.string(), sourceSchema).parse(YAML.parse(read('sources.yaml')));
  const articles = Object.entries(TOPICS).flatMap(([folder, topic]) =>
    fs
      .readdirSync(path.join(ARTICLES_DIR, folder))
      .filter((name) => name.endsWith('.md'))
      .sort()
      .map((name) => {
        const file = `${folder}/${name}`;
        try {
          return compileArticle({ id: path.basename(name, '.md'), topic, markdown: read(file) }, sources);
        } catch (cause) {
          const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
          throw new Error(`articles/${file}: ${reason}`, { cause });
        }
      }),
  );
  return {
    edition: createHash('sha256').update(JSON.stringify(articles)).digest('hex').slice(0, 16),
    articles,
  };
}
