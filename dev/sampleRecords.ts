import { addDays } from '@/domain/dates';
import type { GivingRecord, RecordDraft } from '@/domain/record';

type Template = Pick<RecordDraft, 'category' | 'zakatType' | 'recipient' | 'description'> & {
  rupiah: number;
};

const TEMPLATES: Template[] = [
  {
    category: 'infaq',
    zakatType: null,
    recipient: 'Neighbourhood mosque',
    description: 'Friday box',
    rupiah: 50_000,
  },
  {
    category: 'sadaqah',
    zakatType: null,
    recipient: 'Orphanage',
    description: 'Rice and cooking oil',
    rupiah: 25_000,
  },
  {
    category: 'sadaqah',
    zakatType: null,
    recipient: 'Street sweeper',
    description: 'Breakfast',
    rupiah: 10_000,
  },
  { category: 'zakat', zakatType: 'income', recipient: null, description: 'From my salary', rupiah: 125_000 },
  {
    category: 'infaq',
    zakatType: null,
    recipient: 'School roof',
    description: 'Repair fund',
    rupiah: 75_000,
  },
  {
    category: 'sadaqah',
    zakatType: null,
    recipient: 'Flood relief',
    description: 'Blankets',
    rupiah: 50_000,
  },
  { category: 'sadaqah', zakatType: null, recipient: 'Food bank', description: 'Eggs', rupiah: 15_000 },
  { category: 'sadaqah', zakatType: null, recipient: null, description: '', rupiah: 5_000 },
  {
    category: 'zakat',
    zakatType: 'maal',
    recipient: 'Zakat office',
    description: 'Instalment',
    rupiah: 250_000,
  },
];

const MAX_HISTORY_DAYS = 3650;
const MINOR_UNITS_PER_RUPIAH = 100;

/** Returns `recordCount` deterministic records, oldest first, the newest dated `currentDate`. */
export function createSampleRecords(
  recordCount: number,
  currentDate: string,
  daysPerRecord = Math.min(3, MAX_HISTORY_DAYS / recordCount),
): GivingRecord[] {
  return Array.from({ length: recordCount }, (_, index): GivingRecord => {
    const { rupiah, ...template } = TEMPLATES[index % TEMPLATES.length] as Template;
    // Knuth's multiplicative hash scatters the ids across the index, as random UUIDs do.
    const hash = Math.imul(index + 1, 2654435761) >>> 0;
    const date = addDays(currentDate, -Math.floor(index * daysPerRecord));
    const timestamp = `${addDays(date, -1)}T00:00:00.000Z`;
    return {
      ...template,
      id: `${hash.toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`,
      amount: rupiah * (1 + (hash % 5)) * MINOR_UNITS_PER_RUPIAH,
      currency: 'IDR',
      date,
      calcSnapshotId: null,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  }).reverse();
}
