import { randomUUID } from 'node:crypto';

import type { GivingRecord } from '@/domain/record';
import { calculateMaal } from '@/domain/zakat/maal';
import type { CalcSnapshot } from '@/domain/zakat/snapshot';

/** A Friday; 14 Sha‘ban 1448. */
export const CURRENT_DATE = '2027-01-22';

/** Defaults to a Sadaqah of Rp50,000 on CURRENT_DATE. */
export function buildRecord(overrides: Partial<GivingRecord> = {}): GivingRecord {
  return {
    id: randomUUID(),
    category: 'sadaqah',
    zakatType: null,
    amount: 50_000_00,
    currency: 'IDR',
    date: CURRENT_DATE,
    recipient: null,
    description: '',
    calcSnapshotId: null,
    createdAt: '2027-01-20T00:00:00.000Z',
    updatedAt: '2027-01-20T00:00:00.000Z',
    ...overrides,
  };
}

/** Defaults to a Maal calculation on CURRENT_DATE with Rp2,500,000 due. */
export function buildSnapshot({ cash = '100000000', ...overrides } = {}): CalcSnapshot {
  const inputs = {
    nisabBasis: 'gold' as const,
    goldPricePerGram: '1000000',
    silverPricePerGram: '0',
    goldGrams: '0',
    goldKarat: 24,
    silverGrams: '0',
    cash,
    savings: '0',
    debts: '0',
    haulComplete: true,
  };
  return {
    id: randomUUID(),
    type: 'maal',
    currency: 'IDR',
    inputs,
    result: calculateMaal(inputs),
    date: CURRENT_DATE,
    createdAt: '2027-01-20T00:00:00.000Z',
    ...overrides,
  };
}
