import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { StoredLog } from '@sugarhouse/core/imports/plan/context';
import type { Answers } from '@sugarhouse/core/imports/protocol';
import type { Command } from 'commander';
import { print, withServices } from './support';

interface Options {
  dryRun?: boolean;
  answer?: Answers;
  account?: string;
  metric?: boolean;
}

function addAnswer(pair: string, answers: Answers = {}): Answers {
  const split = pair.indexOf('=');
  if (split < 1) throw new Error(`Write --answer as ID=VALUE, such as dateOrder=dmy, not "${pair}".`);
  return { ...answers, [pair.slice(0, split)]: pair.slice(split + 1) };
}

function readLogOf(email: string): Promise<StoredLog> {
  return withServices(async ({ db }) => {
    const { readLog } = await import('../imports/storedImports');
    const account = await db
      .selectFrom('accounts')
      .select('id')
      .where('email', '=', email.trim().toLowerCase())
      .executeTakeFirst();
    if (!account) throw new Error(`No account has the email ${email}.`);
    return readLog(db, account.id);
  });
}

export function addImportCommand(program: Command): void {
  program
    .command('import')
    .description('preview the import of a spreadsheet of loads, payments or barrels')
    .argument('<file>', 'a CSV, TSV or xlsx file')
    .option('--dry-run', 'print the preview and store nothing')
    .option(
      '--answer <id=value>',
      'answer a question or correct a guess, such as dateOrder=dmy or year=2024',
      addAnswer,
    )
    .option('--account <email>', "compare with this account's log instead of an empty one")
    .option('--metric', 'show litres and kilograms, and take them where the file names no unit')
    .action(
      async (path: string, { dryRun, answer: answers = {}, account, metric }: Options, command: Command) => {
        if (!dryRun)
          throw new Error('Add --dry-run to preview the file. Import it from the app or the planner.');
        const { IMPORT_LIMITS, TOO_LARGE } = await import('@sugarhouse/core/imports/protocol');
        const { EMPTY_LOG } = await import('@sugarhouse/core/imports/plan/context');
        const { toLocalDate } = await import('@sugarhouse/core/units/dates');
        const { planFile } = await import('../imports/planFile');
        const { previewText } = await import('../imports/previewText');

        const fileName = basename(path);
        if ((await stat(path)).size > IMPORT_LIMITS.bytes) throw new Error(`${fileName} ${TOO_LARGE}`);
        const system = metric ? 'metric' : 'us';
        const { preview, unusedAnswers } = await planFile({
          fileName,
          bytes: await readFile(path),
          log: account ? await readLogOf(account) : EMPTY_LOG,
          today: toLocalDate(new Date()),
          importId: null,
          answers,
          system,
        });
        const [unused] = unusedAnswers;
        if (unused)
          throw new Error(
            `${unused}=${answers[unused]} answers nothing in ${fileName}. Run without it to see the choices.`,
          );
        const isUnread =
          preview.tables.every(({ columns }) => columns.length === 0) && preview.questions.length === 0;
        if (isUnread)
          throw new Error(
            `${fileName} has no loads, payments or barrels: no columns of dates and quantities were found.`,
          );
        print(command, preview, previewText(preview, system));
      },
    );
}
