import { spawnSync } from 'node:child_process';

import { TEST_BACKUP_PASSWORD } from '../../dev/credentials';
import contents from '../fixtures/backup-v1.json';

function runScript(password: string) {
  const command = 'npm run --silent backup:decrypt -- test/fixtures/backup-v1.zip';
  return spawnSync(command, { shell: true, input: `${password}\n`, encoding: 'utf8' });
}

test('the recovery script prints only the JSON', () => {
  expect(JSON.parse(runScript(TEST_BACKUP_PASSWORD).stdout)).toEqual(contents);
});

test('the recovery script fails on a wrong password', () => {
  expect(runScript('wrong')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Incorrect password'),
  });
});
