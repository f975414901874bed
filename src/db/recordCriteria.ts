import type { RecordCriteria } from '@/domain/recordFilter';
import type { SqlValue } from '@/platform/sqlite';

export type SqlFragment = { sql: string; parameters: SqlValue[] };

function buildTextCondition(operator: string, pattern: string): SqlFragment {
  return { sql: `(recipient ${operator} OR description ${operator})`, parameters: [pattern, pattern] };
}

function hasLetterCase(character: string): boolean {
  return character.toLowerCase() !== character.toUpperCase();
}

function toGlobClass(character: string): string {
  const variants = [character, character.toLowerCase(), character.toUpperCase()];
  // "^" would negate the class. A variant of another length, such as "SS" for "ß", cannot be in one.
  return character === '^'
    ? character
    : `[${[...new Set(variants)].filter((variant) => variant.length === character.length).join('')}]`;
}

/** LIKE ignores case only in ASCII. For other letters it selects the candidates, and the slower GLOB checks them. */
function buildSearchConditions(searchText: string): SqlFragment[] {
  const escapedText = searchText.replace(/[\\%_]/g, '\\$&');
  const likePattern = escapedText.replace(/[^ -~]/gu, (character) =>
    hasLetterCase(character) ? '_' : character,
  );
  const likeCondition = buildTextCondition("LIKE ? ESCAPE '\\'", `%${likePattern}%`);
  if (likePattern === escapedText) return [likeCondition];
  return [likeCondition, buildTextCondition('GLOB ?', `*${[...searchText].map(toGlobClass).join('')}*`)];
}

export function buildRecordCondition({
  range,
  category,
  currency,
  recipient,
  searchText,
}: RecordCriteria): SqlFragment {
  const conditions: SqlFragment[] = [{ sql: 'date BETWEEN ? AND ?', parameters: [range.start, range.end] }];
  if (category) conditions.push({ sql: 'category = ?', parameters: [category] });
  if (currency) conditions.push({ sql: 'currency = ?', parameters: [currency] });
  if (recipient !== undefined) conditions.push({ sql: 'recipient IS ?', parameters: [recipient] });
  if (searchText) conditions.push(...buildSearchConditions(searchText));
  return {
    sql: conditions.map((condition) => condition.sql).join(' AND '),
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}
