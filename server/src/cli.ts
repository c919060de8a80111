import { program } from 'commander';
import {
  applyInstitutionFile,
  changeAvailability,
  printConnectionChecks,
  printInstitutions,
  revokeUser,
} from './commands/command-actions';
import { describeError } from './describe-error';

program
  .name('foyer')
  .description(
    "Manages institutions. Reads the server's environment variables.",
  );

program
  .command('apply <file>')
  .description('add or update an institution from a JSON file')
  .action(applyInstitutionFile);

program
  .command('list')
  .description('list all institutions')
  .action(printInstitutions);

program
  .command('check <institution-id>')
  .description('test the identity provider and the housing URL')
  .action(printConnectionChecks);

program
  .command('disable <institution-id>')
  .description('hide an institution and refuse its sessions')
  .action(id => changeAvailability(id, { isEnabled: false }));

program
  .command('enable <institution-id>')
  .description('reverse "disable"')
  .action(id => changeAvailability(id, { isEnabled: true }));

program
  .command('revoke <institution-id> <username-or-subject>')
  .description("delete a user's sessions and linked token")
  .action(revokeUser);

try {
  await program.parseAsync();
} catch (error) {
  program.error(describeError(error));
}
