import { DatabaseError } from 'pg';
import { StartupError } from '../../src/config';
import { assertDatabaseReachable } from '../../src/database/connection';
import { runCommand } from '../../src/runCommand';
import { getDevelopmentDatabaseUrl } from '../databases';
import type { Command } from './commands/command';
import { financeCommands } from './commands/financeCommands';
import { issueCommands } from './commands/issueCommands';
import { noticeCommands } from './commands/noticeCommands';
import { privacyCommands } from './commands/privacyCommands';
import { residentCommands } from './commands/residentCommands';
import { sosCommands } from './commands/sosCommands';
import { connectBackOffice } from './connection';

const commands: Command[] = [
  ...residentCommands,
  ...financeCommands,
  ...issueCommands,
  ...noticeCommands,
  ...privacyCommands,
  ...sosCommands,
];

function formatUsage({ name, parameterNames }: Command): string {
  return ['  npm run back-office --', name, ...parameterNames.map((parameterName) => `<${parameterName}>`)].join(' ');
}

/** The database validates the arguments, so its message is the answer and a stack trace is noise. */
function rethrowCommandError(error: unknown): never {
  throw error instanceof DatabaseError ? new StartupError(error.message) : error;
}

runCommand(async () => {
  const [commandName, ...commandArguments] = process.argv.slice(2);
  const command = commands.find(({ name }) => name === commandName);
  if (command?.parameterNames.length !== commandArguments.length) {
    throw new StartupError(['Usage:', ...(command ? [command] : commands).map(formatUsage)].join('\n'));
  }

  const databaseUrl = getDevelopmentDatabaseUrl();
  await assertDatabaseReachable(databaseUrl);
  const backOffice = connectBackOffice(databaseUrl);
  console.log(await command.run(backOffice, ...commandArguments).catch(rethrowCommandError));
  await backOffice.end();
});
