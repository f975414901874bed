import { toIsoMonth } from '@/domain/dates';
import { getPeriodRange, type Period } from '@/domain/periods';
import type { RecordCriteria } from '@/domain/recordFilter';
import type { CategoryTotal, MonthTotal, RecipientTotal, Total } from '@/domain/totals';
import type { SqlConnection } from '@/platform/sqlite';

import { buildRecordCondition, type SqlFragment } from './recordCriteria';

// sum(amount) overflows 64 bits at 9,224 of the largest amounts, so the two 32-bit halves are summed apart.
const PARTIAL_SUMS = 'count(*) AS count, sum(amount >> 32) AS high, sum(amount & 0xffffffff) AS low';

/** Runs a query that selects PARTIAL_SUMS. The sums leave SQLite as text, because a double would round them. */
async function queryTotals<Row extends Total>(
  connection: SqlConnection,
  columns: string,
  query: SqlFragment,
): Promise<Row[]> {
  const rows = await connection.runQuery<{ count: number; high: string; low: string }>(
    `SELECT ${columns}, count, CAST(high AS TEXT) AS high, CAST(low AS TEXT) AS low FROM (${query.sql})`,
    query.parameters,
  );
  return rows.map(
    ({ high, low, ...row }) => ({ ...row, amount: (BigInt(high) << 32n) + BigInt(low) }) as Row,
  );
}

/** Returns one total for each month, currency and category. That is the order of the covering index, so SQLite sorts nothing. */
export function sumByMonth(connection: SqlConnection, criteria: RecordCriteria): Promise<MonthTotal[]> {
  const { sql, parameters } = buildRecordCondition(criteria);
  return queryTotals(connection, 'month, currency, category', {
    sql: `SELECT month, currency, category, ${PARTIAL_SUMS} FROM records INDEXED BY records_for_totals
          WHERE month BETWEEN ? AND ? AND ${sql} GROUP BY month, currency, category`,
    parameters: [toIsoMonth(criteria.range.start), toIsoMonth(criteria.range.end), ...parameters],
  });
}

export async function sumByPeriod(
  connection: SqlConnection,
  currentDate: string,
): Promise<Record<Period, CategoryTotal[]>> {
  const all = await sumByMonth(connection, { range: getPeriodRange('all', currentDate) });
  const week = await sumByMonth(connection, { range: getPeriodRange('week', currentDate) });

  function selectMonths(period: 'month' | 'year'): MonthTotal[] {
    const { start, end } = getPeriodRange(period, currentDate);
    return all.filter(({ month }) => month >= toIsoMonth(start) && month <= toIsoMonth(end));
  }

  return { week, month: selectMonths('month'), year: selectMonths('year'), all };
}

/** Returns the largest total first. Recipients that differ only in ASCII letter case are one recipient. */
export async function sumByRecipient(
  connection: SqlConnection,
  criteria: RecordCriteria,
): Promise<RecipientTotal[]> {
  const { sql, parameters } = buildRecordCondition(criteria);
  // max(amount) makes SQLite take the ungrouped `category` from the largest record.
  const totals = await queryTotals<RecipientTotal>(connection, 'recipient, currency, category', {
    sql: `SELECT recipient, currency, category, max(amount), ${PARTIAL_SUMS} FROM records
          WHERE ${sql} GROUP BY recipient, currency`,
    parameters,
  });
  return totals.sort((first, second) => Number(second.amount - first.amount));
}
