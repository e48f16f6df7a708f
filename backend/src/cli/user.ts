import type { Command } from 'commander';
import { print, withServices } from './support';

export function addUserCommand(program: Command): void {
  program
    .command('user')
    .description('look after accounts')
    .command('reset-password <email>')
    .description('give an account a new random password, lift its lockout and sign out its devices')
    .action(async (email: string, _options, command: Command) => {
      const { resetPassword } = await import('../accounts/resetPassword');
      const password = await withServices((services) => resetPassword(services, email));
      print(
        command,
        { email, password },
        `New password for ${email}: ${password}\nIts owner can change it under More, Account.`,
      );
    });
}
