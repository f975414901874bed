import en from '@/i18n/en.json';
import id from '@/i18n/id.json';

function flattenEntries(value, path = ''): [string, string][] {
  return typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) => flattenEntries(child, `${path}.${key}`));
}

/** An English singular may spell its count out, as in "tomorrow". */
function listPlaceholders(translations) {
  return flattenEntries(translations)
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]);
}

test('both languages have the same keys', () => {
  expect(flattenEntries(id).map(([key]) => key)).toEqual(flattenEntries(en).map(([key]) => key));
});

test('both languages use the same placeholders', () => {
  expect(listPlaceholders(id)).toEqual(listPlaceholders(en));
});

test('no text is empty or has an exclamation mark', () => {
  expect(flattenEntries({ en, id }).filter(([, text]) => /^$|!/.test(text))).toEqual([]);
});
