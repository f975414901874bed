// These names are part of the CSV format. They are not translations, so a wording change cannot break a file.
import type { Language } from '../language';
import { CATEGORIES, ZAKAT_TYPES, type Category, type ZakatType } from '../record';
import { normalizeWords } from './cellText';

/** Export writes the name for the app's language. Import accepts whatever matches `pattern`. */
type Term = Record<Language, string> & { pattern: RegExp };

export const COLUMNS = [
  'date',
  'category',
  'zakatType',
  'recipient',
  'description',
  'amount',
  'currency',
] as const;
export type Column = (typeof COLUMNS)[number];

export const COLUMN_TERMS: Record<Column, Term> = {
  date: {
    en: 'Date',
    id: 'Tanggal',
    pattern: /^((transaction |payment )?date|(hari )?(tanggal|tgl)( transaksi| bayar)?)$/,
  },
  category: { en: 'Category', id: 'Kategori', pattern: /^(category|kategori|type|jenis|tipe)$/ },
  zakatType: { en: 'Zakat type', id: 'Jenis zakat', pattern: /^(zakat ?type|(jenis|tipe) ?zakat)$/ },
  recipient: {
    en: 'Recipient',
    id: 'Penerima',
    pattern: /^(recipient(( or)? purpose)?|purpose|to|(nama )?penerima(( atau)? tujuan)?|tujuan|kepada)$/,
  },
  description: {
    en: 'Description',
    id: 'Keterangan',
    pattern: /^(description|notes?|memo|keterangan|ket|deskripsi|catatan)$/,
  },
  amount: { en: 'Amount', id: 'Jumlah', pattern: /^(amount|jumlah|jml|nominal|nilai)$/ },
  currency: { en: 'Currency', id: 'Mata uang', pattern: /^(currency( ?code)?|mata ?uang|valuta)$/ },
};

export const CATEGORY_TERMS: Record<Category, Term> = {
  zakat: { en: 'Zakat', id: 'Zakat', pattern: /^zakaa?[th]$/ },
  infaq: { en: 'Infaq', id: 'Infak', pattern: /^infaa?[qk]$/ },
  sadaqah: { en: 'Sadaqah', id: 'Sedekah', pattern: /^sh?[aeo]d[aeo]?[qk][ao][ht]?$/ },
};

export const ZAKAT_TYPE_TERMS: Record<ZakatType, Term> = {
  maal: { en: 'Maal', id: 'Mal', pattern: /^(maa?l|harta|wealth)$/ },
  fitr: { en: 'Fitr', id: 'Fitrah', pattern: /^fith?r(ah?|i)?$/ },
  agricultural: { en: 'Agricultural', id: 'Pertanian', pattern: /^(agricultur(al|e)|pertanian)$/ },
  business: {
    en: 'Business',
    id: 'Perdagangan',
    pattern: /^(business|trade|perdagangan|perniagaan|usaha|bisnis)$/,
  },
  income: { en: 'Income', id: 'Penghasilan', pattern: /^(income|penghasilan|profesi|pendapatan)$/ },
};

function findTerm<Key extends string>(
  keys: readonly Key[],
  terms: Record<Key, Term>,
  words: string,
): Key | undefined {
  return keys.find((key) => terms[key].pattern.test(words));
}

/** Ignores a parenthesised unit, as in "Amount (Rp)". */
export function findColumn(headerCell: string): Column | undefined {
  return findTerm(COLUMNS, COLUMN_TERMS, normalizeWords(headerCell.replace(/\([^()]*\)/, '')));
}

/** Reads "Fitrah", "Zakat Fitrah" or "Zakat al-Fitr". */
export function findZakatType(cell: string): ZakatType | undefined {
  return findTerm(
    ZAKAT_TYPES,
    ZAKAT_TYPE_TERMS,
    normalizeWords(cell)
      .replace(/\b(zaka[th]|al)\b/g, '')
      .trim(),
  );
}

export function findCategory(cell: string): Category | undefined {
  return findTerm(CATEGORIES, CATEGORY_TERMS, normalizeWords(cell));
}
