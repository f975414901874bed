// Prints the contents of a backup as JSON. The prompt goes to stderr, so stdout can be redirected.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import promptPassword from '@inquirer/password';

import { decryptBackup } from '@/backup/archive';
import { assertBackupSize } from '@/backup/zipEntries';

import { nodeCryptoProvider } from './node/nodeCryptoProvider';

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) return promptPassword({ message: 'Backup password:' }, { output: process.stderr });
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

async function printBackup(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new Error('Usage: npm run backup:decrypt -- FILE');
  // npm runs a script in the repository root, and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
  assertBackupSize((await stat(filePath)).size);

  const password = await readPassword();
  const contents = await decryptBackup(await readFile(filePath), password, nodeCryptoProvider);
  console.log(JSON.stringify(contents, null, 2));
}

printBackup(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
