import type { RecordDraft } from '../record';

/** Ignores letter case and spacing, which a spreadsheet can change on saving. */
function getRecordKey({
  date,
  category,
  zakatType,
  amount,
  currency,
  recipient,
  description,
}: RecordDraft): string {
  const text = [recipient ?? '', description].map((value) => value.trim().replace(/\s+/g, ' ').toLowerCase());
  return [date, category, zakatType, amount, currency, ...text].join('\0');
}

/** Each stored record matches at most one draft, so two equal rows are two gifts. */
export function partitionDrafts(
  drafts: RecordDraft[],
  storedRecords: RecordDraft[],
): { newDrafts: RecordDraft[]; duplicateDrafts: RecordDraft[] } {
  const unmatchedCounts = new Map<string, number>();
  for (const key of storedRecords.map(getRecordKey))
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);

  const newDrafts: RecordDraft[] = [];
  const duplicateDrafts: RecordDraft[] = [];
  for (const draft of drafts) {
    const key = getRecordKey(draft);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount === 0) {
      newDrafts.push(draft);
    } else {
      unmatchedCounts.set(key, unmatchedCount - 1);
      duplicateDrafts.push(draft);
    }
  }
  return { newDrafts, duplicateDrafts };
}
