import { readdirSync, readFileSync } from 'node:fs';

import { formatRecordsCsv, parseRecordsCsv } from '@/domain/recordsCsv';

import { buildRecord, CURRENT_DATE } from '../support/builders';

const OPTIONS = { language: 'en', currency: 'IDR', currentDate: CURRENT_DATE } as const;
const HEADER = 'Date,Category,Amount,Description';

function parseLines(lines: string[], options = {}) {
  return parseRecordsCsv(lines.join('\n'), { ...OPTIONS, ...options });
}

function parseDates(dateCells: string[], options = {}) {
  return parseLines([HEADER, ...dateCells.map((cell) => `"${cell}",Infaq,1,`)], options);
}

describe.each(['en', 'id'] as const)('in %s', (language) => {
  test.each(readdirSync('test/fixtures/csv'))('%s gives the same two records', (fileName) => {
    expect(
      parseRecordsCsv(readFileSync(`test/fixtures/csv/${fileName}`, 'utf8'), { ...OPTIONS, language }),
    ).toMatchObject({
      errors: [],
      records: [
        {
          date: '2026-12-25',
          category: 'sadaqah',
          zakatType: null,
          amount: 50_000_00,
          recipient: 'Orphanage',
          description: 'Rice, oil',
        },
        {
          date: '2027-01-05',
          category: 'zakat',
          zakatType: 'fitr',
          amount: 1_500_000_00,
          recipient: null,
          description: '',
        },
      ],
    });
  });
});

describe('dates', () => {
  test.each([
    '2026/8/5',
    '20260805',
    '5 Agustus 2026',
    '5 Agt 26',
    'August 5th, 2026',
    'Wed, 5 Aug 2026 7:30 PM',
    '2026-08-05T23:00:00.000Z',
  ])('%s is 5 August 2026', (cell) => {
    expect(parseDates([cell]).records).toMatchObject([{ date: '2026-08-05' }]);
  });

  test('a date with dots is not taken for a time of day', () => {
    expect(parseDates(['Jumat, 25.12.26']).records).toMatchObject([{ date: '2026-12-25' }]);
  });

  test('an order that the file does not show is asked for', () => {
    expect(parseDates(['01/01/2026', '03/04/2026'])).toEqual({
      records: [],
      errors: [{ line: 3, cause: 'ambiguousDateOrder', value: '03/04/2026' }],
    });
  });

  test('an order that the file contradicts is asked for', () => {
    expect(parseDates(['13/01/2026', '01/13/2026', '03/04/2026']).errors).toMatchObject([
      { cause: 'ambiguousDateOrder' },
    ]);
  });

  test.each([
    ['dmy', '2026-04-03'],
    ['mdy', '2026-03-04'],
  ])('with dateOrder %s, 03/04/2026 is %s', (dateOrder, date) => {
    expect(parseDates(['03/04/2026'], { dateOrder }).records).toMatchObject([{ date }]);
  });
});

describe('currencies', () => {
  test.each([
    ['Amount', 'Rp500', 'USD', 'IDR'],
    ['Amount', '$500', 'IDR', 'USD'],
    ['Amount', '$500', 'SGD', 'SGD'],
    ['Amount (MYR)', '500', 'IDR', 'MYR'],
  ])('under "%s", %s in an app set to %s is %s', (header, cell, appCurrency, currency) => {
    expect(
      parseLines([`Date,Category,${header}`, `2026-01-01,Infaq,${cell}`], { currency: appCurrency }).records,
    ).toMatchObject([{ currency }]);
  });

  test.each([
    ['$5,IDR', 'currencyMismatch'],
    ['5,Gold', 'unknownCurrency'],
  ])('the cells %s are rejected as %s', (cells, cause) => {
    expect(parseLines(['Date,Category,Amount,Currency', `2026-01-01,Infaq,${cells}`]).errors).toMatchObject([
      { cause },
    ]);
  });
});

test.each([
  [',Infaq,1,', 'emptyDate'],
  ['2026-02-30,Infaq,1,', 'invalidDate'],
  ['2027-01-23,Infaq,1,', 'futureDate'],
  ['2026-01-01,Income,1,', 'unknownCategory'],
  ['2026-01-01,Infaq,50.000,', 'ambiguousSeparator'],
  ['2026-01-01,Infaq,50,000', 'extraCells'],
  ['2026-01-01,Infaq,12,500', 'extraCells'],
  ['2026-01-01,Infaq,1,Rice,oil', 'extraCells'],
  [`2026-01-01,Infaq,1,${'x'.repeat(1001)}`, 'descriptionTooLong'],
])('bad row %# is reported, and the good row is kept', (row, cause) => {
  expect(parseLines([HEADER, row, '2027-01-22,Infaq,7,'])).toMatchObject({
    records: [{ amount: 7_00 }],
    errors: [{ line: 2, cause }],
  });
});

test('a line number counts titles, empty rows and line breaks inside cells', () => {
  expect(
    parseLines(['My giving', HEADER, '', '2026-01-01,Infaq,1,"two', 'lines"', '2026-01-01,Infaq,0,']).errors,
  ).toMatchObject([{ line: 6 }]);
});

test.each([
  [[''], { cause: 'missingColumns', value: 'Date, Category, Amount' }],
  [['Date,Amount'], { cause: 'missingColumns', value: 'Category' }],
  [['Date,Category,Amount,Jumlah'], { cause: 'duplicateColumn', value: 'Amount, Jumlah' }],
  [
    [HEADER, '2026-01-01,Infaq,1,', '2026-01-01,Infaq,1,"open', '2026-01-02,Infaq,1,'],
    { cause: 'unclosedQuote', line: 3 },
  ],
  [['D\0a\0t\0e\0'], { cause: 'unsupportedEncoding' }],
])('the file %j is rejected with %j', (lines, error) => {
  expect(parseLines(lines)).toMatchObject({ records: [], errors: [error] });
});

test('import keeps an apostrophe that belongs to the text', () => {
  expect(parseLines([HEADER, "2026-01-01,Infaq,1,'Aisyah"]).records).toMatchObject([
    { description: "'Aisyah" },
  ]);
});

test.each(['=1+1', '+62', '-5', '@name', "'quoted"])('export puts an apostrophe before %s', (description) => {
  expect(formatRecordsCsv([buildRecord({ description })], 'en')).toContain(`"'${description}"`);
});

test.each([
  ['en', '2027-01-22,Sadaqah,,"","",19.99,USD'],
  ['id', '2027-01-22;Sedekah;;"";"";19,99;USD'],
] as const)('export in %s uses the separators of that spreadsheet locale', (language, expectedRow) => {
  expect(formatRecordsCsv([buildRecord({ amount: 19_99, currency: 'USD' })], language).split('\r\n')[1]).toBe(
    expectedRow,
  );
});

test('export starts with a byte order mark', () => {
  expect(formatRecordsCsv([], 'en')).toMatch(/^\ufeffDate,/);
});
