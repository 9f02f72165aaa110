import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { userCreateSchema } from '@headgate/domain';
import promptForPassword from '@inquirer/password';
import { loadDatabaseUrl } from './config';
import { createDatabasePool } from './db/client';
import { migrateDatabase } from './db/migrate';
import { describeError } from './errors';
import { createUser } from './modules/users/service';

async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');
  const password = await promptForPassword({ message: 'Password:', mask: true });
  if (password !== (await promptForPassword({ message: 'Repeat the password:', mask: true }))) {
    throw new Error('the two passwords differ');
  }
  return password;
}

try {
  const { email, name } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
  }).values;
  if (!email || !name) throw new Error('usage: npm run create-admin -- --email ADDRESS --name NAME');
  const databaseUrl = loadDatabaseUrl(process.env);
  const password = await readPassword();
  const input = userCreateSchema.safeParse({
    email,
    displayName: name,
    role: 'admin',
    districtIds: [],
    password,
  });
  if (!input.success) {
    throw new Error(
      input.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '),
    );
  }

  await migrateDatabase(databaseUrl);
  const pool = createDatabasePool(databaseUrl, (error) => console.error(describeError(error)));
  const user = await createUser(pool, input.data).finally(pool.close);
  console.log(`Created administrator ${user.email}.`);
} catch (error) {
  console.error(`No administrator was created: ${describeError(error)}`);
  process.exitCode = 1;
}
