import type { Command } from 'commander';
import { print, withServices } from './support';

export function addFeedbackCommand(program: Command): void {
  program
    .command('feedback')
    .description('read what users have sent')
    .command('list')
    .description('print the latest feedback first, with the path of each screenshot')
    .option('--limit <count>', 'how many messages', '100')
    .action(async ({ limit }: { limit: string }, command: Command) => {
      if (!/^[1-9]\d{0,8}$/.test(limit)) throw new Error('--limit takes a whole number above 0.');
      const { describeFeedback, listFeedback } = await import('../feedback/list');
      const messages = await withServices((services) => listFeedback(services, Number(limit)));
      print(command, messages, messages.map(describeFeedback).join('\n\n') || 'No feedback yet.');
    });
}
