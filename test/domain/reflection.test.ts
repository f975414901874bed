import { extractSnippet, getDailyReflection, listReflections } from '@/domain/reflection';

const reflections = listReflections();
const texts = reflections.flatMap(({ textEn, textId }) => [textEn, textId]);

function countOccurrences(text: string, character: string) {
  return text.split(character).length - 1;
}

test.each([
  ['quran', 39],
  ['hadith', 20],
  ['quote', 10],
] as const)('the type %s has %i items', (type, count) => {
  expect(listReflections(type)).toHaveLength(count);
});

test('the ids run from 1 to 69', () => {
  expect(reflections.map(({ id }) => id)).toEqual(Array.from({ length: 69 }, (_, index) => index + 1));
});

test('no type appears three days in a row', () => {
  expect(reflections.map(({ type }) => type).join(' ')).not.toMatch(/\b(\w+) \1 \1\b/);
});

test('every item has its own text in both languages', () => {
  expect(new Set(texts.filter(Boolean)).size).toBe(2 * 69);
});

test('every verse has Arabic text without a section mark', () => {
  expect(
    listReflections('quran').filter(({ textArabic }) => !/^[\u0621-\u0671][^۞]+$/.test(textArabic)),
  ).toEqual([]);
});

test('no text holds a footnote number', () => {
  expect(texts.filter((text) => /\d/.test(text))).toEqual([]);
});

test.each(['()', '[]', '“”'])('every text balances %s', ([opening, closing]) => {
  expect(texts.filter((text) => countOccurrences(text, opening) !== countOccurrences(text, closing))).toEqual(
    [],
  );
});

test('every text has an even number of straight quotes', () => {
  expect(texts.filter((text) => countOccurrences(text, '"') % 2 === 1)).toEqual([]);
});

test.each([
  ['2024-01-01', 1],
  ['2024-03-09', 69],
  ['2024-03-10', 1],
  ['2024-03-11', 2],
  ['2024-04-01', 23],
  ['2023-12-31', 69],
])('the reflection of %s has id %i', (isoDate, id) => {
  expect(getDailyReflection(isoDate).id).toBe(id);
});

test('every snippet ends at the end of a sentence', () => {
  expect(texts.map(extractSnippet).filter((snippet) => !/[.?!]["”]?$/.test(snippet))).toEqual([]);
});

test('a snippet does not end inside a quotation', () => {
  const quotation = `Say, "${'Give of what you love. '.repeat(6)}But do not waste."`;
  expect(extractSnippet(`${quotation} Another sentence follows.`)).toBe(quotation);
});
