import { migrateDatabase } from '@/db/migrate';
import { MIGRATIONS } from '@/db/migrations';
import { insertRecords } from '@/db/recordsRepository';
import { writeSettings } from '@/db/settingsRepository';
import { upsertSnapshots } from '@/db/snapshotsRepository';
import { runInTransaction } from '@/db/transaction';
import { toIsoDate } from '@/domain/dates';
import { createSecret, writeSecret } from '@/lock/secret';
import type { Services } from '@/platform/services';
import { openNativeConnection, type SqlConnection } from '@/platform/sqlite';

import { createSampleRecords } from './sampleRecords';
import { SCENARIOS, type Scenario } from './scenarios';

/** Each `?fault=` fails the statements that match `pattern` with `message`. Without a message, they never finish. */
const FAULTS: Record<string, { pattern: RegExp; message?: string } | undefined> = {
  fullDisk: { pattern: /INSERT INTO (records|snapshots)/, message: 'database or disk is full' },
  startup: { pattern: /user_version/, message: 'unable to open database file' },
  insights: { pattern: /GROUP BY recipient/, message: 'disk I/O error' },
  stall: { pattern: /INSERT INTO records|ORDER BY sequence$/ },
};

function selectScenario(parameters: URLSearchParams): Scenario | undefined {
  const currentDate = toIsoDate(new Date());
  const recordCount = Number(parameters.get('recordCount'));
  if (recordCount > 0) return { records: createSampleRecords(recordCount, currentDate) };
  return SCENARIOS[parameters.get('scenario') ?? '']?.(currentDate);
}

async function seedEmptyDatabase(
  connection: SqlConnection,
  services: Services,
  parameters: URLSearchParams,
): Promise<void> {
  await migrateDatabase(connection, MIGRATIONS);
  const storedRows = await connection.runQuery('SELECT 1 FROM records LIMIT 1');
  const scenario = storedRows.length === 0 ? selectScenario(parameters) : undefined;
  if (!scenario) return;

  const { records, snapshots = [], settings, credential } = scenario;
  if (credential)
    await writeSecret(services.secureStore, await createSecret(credential, services.cryptoProvider));
  await runInTransaction(connection, async () => {
    await writeSettings(connection, { currency: 'IDR', ...settings });
    await upsertSnapshots(connection, snapshots);
    await insertRecords(connection, records);
  });
}

/** Opens the real database, and applies the URL's `recordCount`, `scenario` and `fault` parameters. */
export async function openPreviewConnection(
  services: Services,
  parameters: URLSearchParams,
): Promise<SqlConnection> {
  const connection = await openNativeConnection();
  if (parameters.has('recordCount') || parameters.has('scenario'))
    await seedEmptyDatabase(connection, services, parameters);

  const fault = FAULTS[parameters.get('fault') ?? ''];
  return {
    ...connection,
    async runQuery(sql, values) {
      if (!fault?.pattern.test(sql)) return connection.runQuery(sql, values);
      if (fault.message) throw new Error(`Injected fault: ${fault.message}`);
      return new Promise(() => undefined);
    },
  };
}
