import { addDays } from '@/domain/dates';
import { createHaulFromNisabDate } from '@/domain/haul';
import { MAX_DESCRIPTION_LENGTH, MAX_RECIPIENT_LENGTH, type GivingRecord } from '@/domain/record';
import type { Settings } from '@/domain/settings';
import { calculateFitr } from '@/domain/zakat/fitr';
import { calculateMaal } from '@/domain/zakat/maal';
import type { CalcSnapshot } from '@/domain/zakat/snapshot';
import type { Credential } from '@/lock/secret';

import { TEST_PATTERN, TEST_PIN } from './credentials';
import { createSampleRecords } from './sampleRecords';

export type Scenario = {
  records: GivingRecord[];
  snapshots?: CalcSnapshot[];
  settings?: Partial<Settings>;
  credential?: Credential;
};

function createIdentity(date: string): Pick<CalcSnapshot, 'id' | 'currency' | 'date' | 'createdAt'> {
  return { id: crypto.randomUUID(), currency: 'IDR', date, createdAt: `${date}T00:00:00.000Z` };
}

function createMaalSnapshot(date: string, cash: string): CalcSnapshot {
  const prices = { nisabBasis: 'gold', goldPricePerGram: '1000000', silverPricePerGram: '0' } as const;
  const inputs = {
    ...prices,
    cash,
    savings: '0',
    goldGrams: '0',
    goldKarat: 24,
    silverGrams: '0',
    debts: '0',
    haulComplete: true,
  };
  return { ...createIdentity(date), type: 'maal', inputs, result: calculateMaal(inputs) };
}

function createPayment(snapshot: CalcSnapshot, amount: number, description: string): GivingRecord {
  const identity = createIdentity(snapshot.date);
  const link = { category: 'zakat', zakatType: snapshot.type, calcSnapshotId: snapshot.id } as const;
  return { ...identity, ...link, amount, recipient: null, description, updatedAt: identity.createdAt };
}

/** A year of giving, a haul, one partly paid calculation and one settled calculation. */
function createTypicalScenario(currentDate: string): Scenario {
  const maal = createMaalSnapshot(addDays(currentDate, -13), '100000000');
  const inputs = { peopleCount: 4, ricePricePerKg: '15000' };
  const fitr: CalcSnapshot = {
    ...createIdentity(addDays(currentDate, -312)),
    type: 'fitr',
    inputs,
    result: calculateFitr(inputs),
  };
  const payments = [
    createPayment(fitr, 150_000_00, '10 kg of rice'),
    createPayment(maal, 1_000_000_00, 'First instalment'),
  ];
  return {
    records: [...payments, ...createSampleRecords(122, currentDate)],
    snapshots: [maal, fitr],
    settings: {
      haul: createHaulFromNisabDate(addDays(maal.date, -356), 0),
      lastBackupAt: `${addDays(currentDate, -20)}T00:00:00.000Z`,
    },
  };
}

/** The largest amounts and the longest text, in two currencies. */
function createExtremesScenario(currentDate: string): Scenario {
  const records = createSampleRecords(93, currentDate).map((record, index): GivingRecord => ({
    ...record,
    date: currentDate,
    amount: 999_999_999_999_99,
    currency: index < 2 ? 'KWD' : 'IDR',
    recipient: 'Yayasan Pembangunan Masjid dan Pesantren Yatim '.repeat(3).slice(0, MAX_RECIPIENT_LENGTH),
    description: 'A long note with <script>alert(1)</script>, "quotes", 100% and صدقة جارية. '
      .repeat(14)
      .slice(0, MAX_DESCRIPTION_LENGTH),
  }));
  return { records, snapshots: [createMaalSnapshot(currentDate, '999999999999.99')] };
}

function createLockScenario(
  currentDate: string,
  credential: Credential,
  lockMethod: Settings['lockMethod'],
): Scenario {
  const scenario = createTypicalScenario(currentDate);
  return {
    ...scenario,
    credential,
    settings: { ...scenario.settings, lockEnabled: true, lockMethod, credentialType: credential.type },
  };
}

/** `?scenario=NAME` fills an empty preview database with one of these. */
export const SCENARIOS: Record<string, ((currentDate: string) => Scenario) | undefined> = {
  typical: createTypicalScenario,
  extremes: createExtremesScenario,
  pinLock: (currentDate) => createLockScenario(currentDate, { type: 'pin', value: TEST_PIN }, 'pin'),
  patternLock: (currentDate) =>
    createLockScenario(currentDate, { type: 'pattern', value: TEST_PATTERN }, 'pattern'),
  biometricLock: (currentDate) =>
    createLockScenario(currentDate, { type: 'pin', value: TEST_PIN }, 'biometric'),
};
