import { Command } from 'commander';
import { addServeCommand } from './serve';
import { addCalcCommand } from './calc';
import { addBomCommand } from './bom';
import { addImportCommand } from './import';
import { addTerrainCommand } from './terrain';
import { addSiteCommand } from './site';
import { addSampleCommand } from './sample';
import { addUserCommand } from './user';
import { addFeedbackCommand } from './feedback';
import { addBackupCommand } from './backup';
import { asOneLine, errorLine } from './errorLine';

const program = new Command('sugarhouse')
  .configureOutput({ outputError: (text) => console.error(asOneLine(text)) })
  .option('--json', 'print one JSON document and nothing else');

addServeCommand(program);
addCalcCommand(program);
addBomCommand(program);
addImportCommand(program);
addTerrainCommand(program);
addSiteCommand(program);
addSampleCommand(program);
addUserCommand(program);
addFeedbackCommand(program);
addBackupCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(errorLine(error));
  process.exit(1);
}
