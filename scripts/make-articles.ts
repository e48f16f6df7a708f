// Compiles articles/ into the file that the app and the server ship. Run it after editing an article.
import fs from 'node:fs';
import { compileLibrary } from '@sugarhouse/backend/knowledge/authoring/compile';

const { edition, articles } = compileLibrary();
fs.writeFileSync(
  new URL('../core/src/knowledge/bundled.generated.ts', import.meta.url),
  `// Written by scripts/make-articles.ts from the Markdown files under articles/.
import type { Library } from './article';

export const BUNDLED_LIBRARY: Library = { edition: '${edition}', articles: [
${articles.map((article) => JSON.stringify(article)).join(',\n')}
] };
`,
);
console.log(`Compiled ${articles.length} articles.`);
