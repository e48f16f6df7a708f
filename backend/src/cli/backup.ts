import type { Command } from 'commander';
import { loadConfig, print } from './support';

export function addBackupCommand(program: Command): void {
  program
    .command('backup [folder]')
    .description('copy the database and uploaded files to a new folder; the server may keep running')
    .action(async (folder: string | undefined, _options, command: Command) => {
      const { backUp } = await import('../backup/backUp');
      const stamp = new Date().toISOString().slice(0, 19).replaceAll(':', '');
      const backup = await backUp(await loadConfig(), folder ?? `sugarhouse-backup-${stamp}`);
      print(command, backup, `Backed up the database and ${backup.files} uploaded files to ${backup.folder}`);
    });
}
