/** A spreadsheet would run a cell with one of these first characters as a formula. Import would trim whitespace. */
const NEEDS_ESCAPE = /^[=+\-@'\s]|\s$/;

export function escapeCell(text: string): string {
  return NEEDS_ESCAPE.test(text) ? `'${text}` : text;
}

/** Removes only an apostrophe that escapeCell would add, so a name such as 'Aisyah keeps its own. */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && NEEDS_ESCAPE.test(cell.slice(1)) ? cell.slice(1) : cell.trim();
}

/** Reduces `text` to lower-case words, for comparison with known spellings. */
export function normalizeWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();
}
