import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { LIMITS, passwordSchema, usernameSchema } from '@songbough/contract';
import { parseConfig } from './config';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import type { Database } from './database/schema';
import { describeError } from './describeError';
import { createModerator, listModerators, setModeratorPassword } from './moderation/moderators';

const USAGE = `Usage: npm run moderator -- COMMAND
  add USERNAME           Create a moderator
  set-password USERNAME  Replace the password, enable the moderator and end their sessions
  disable USERNAME       Refuse sign-in and end the moderator's sessions
  list                   List the moderators
The password is read from a prompt, or from standard input when that is not a terminal.`;

function parseUsername(argument: string): string {
  const username = usernameSchema.safeParse(argument);
  if (username.success) return username.data;
  throw new Error(
    `USERNAME must have ${LIMITS.usernameMinLength} to ${LIMITS.usernameMaxLength} letters, digits or underscores`,
  );
}

async function promptNewPassword(): Promise<string> {
  const password = await promptPassword({ message: 'Password:' });
  if (password !== (await promptPassword({ message: 'Repeat the password:' })))
    throw new Error('The passwords differ');
  return password;
}

async function readPassword(): Promise<string> {
  const password = process.stdin.isTTY
    ? await promptNewPassword()
    : (await text(process.stdin)).replace(/\r?\n$/, '');
  if (passwordSchema.safeParse(password).success) return password;
  throw new Error(
    `The password must have ${LIMITS.passwordMinLength} to ${LIMITS.passwordMaxLength} characters on one line`,
  );
}

/** Parses the arguments into a function that performs the command and returns its output. */
function parseCommand([name, ...operands]: string[]): (database: Database) => Promise<string> {
  if (name === 'list' && operands.length === 0) {
    return async (database) => {
      const moderators = await listModerators(database);
      const lines = moderators.map(({ username, isEnabled }) =>
        isEnabled ? username : `${username} (disabled)`,
      );
      return lines.join('\n') || 'There are no moderators';
    };
  }
  if (!['add', 'set-password', 'disable'].includes(name) || operands.length !== 1) throw new Error(USAGE);

  const username = parseUsername(operands[0]);
  return async (database) => {
    if (name === 'add') {
      await createModerator(database, username, await readPassword());
      return `Created moderator ${username}`;
    }
    if (name === 'set-password') {
      await setModeratorPassword(database, username, await readPassword());
      return `Replaced the password of moderator ${username}`;
    }
    await setModeratorPassword(database, username, null);
    return `Disabled moderator ${username}`;
  };
}

try {
  const runCommand = parseCommand(process.argv.slice(2));
  const { databaseUrl } = parseConfig(process.env);
  await migrateDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl);
  console.log(await runCommand(database).finally(() => database.destroy()));
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
