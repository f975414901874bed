import { countDaysBetween } from './dates';
import type { Language } from './language';
import generatedReflections from './reflections.generated.json';

export const REFLECTION_TYPES = ['quran', 'hadith', 'quote'] as const;
export type ReflectionType = (typeof REFLECTION_TYPES)[number];

export type Reflection = {
  id: number;
  type: ReflectionType;
  textEn: string;
  textId: string;
  source: string;
  /** Verses only. */
  textArabic?: string;
  /** Hadiths only. */
  narrator?: string;
  qualifier?: 'excerpt' | 'qudsi';
};

/** In id order. scripts/buildReflections.ts writes the file on `npm ci`. */
const REFLECTIONS = generatedReflections as Reflection[];

const ROTATION_START_DATE = '2024-01-01';
const MIN_SNIPPET_LENGTH = 90;

export function listReflections(type?: ReflectionType): Reflection[] {
  return type ? REFLECTIONS.filter((reflection) => reflection.type === type) : REFLECTIONS;
}

export function getReflection(id: number): Reflection {
  const reflection = REFLECTIONS[id - 1];
  if (!reflection) throw new RangeError(`Reflection id ${id} is outside 1 to ${REFLECTIONS.length}`);
  return reflection;
}

export function getDailyReflection(isoDate: string): Reflection {
  const remainder = countDaysBetween(ROTATION_START_DATE, isoDate) % REFLECTIONS.length;
  // The remainder is negative before ROTATION_START_DATE.
  return getReflection(((remainder + REFLECTIONS.length) % REFLECTIONS.length) + 1);
}

export function getReflectionText(reflection: Reflection, language: Language): string {
  return language === 'id' ? reflection.textId : reflection.textEn;
}

function hasOpenDelimiter(text: string): boolean {
  return /["“([]/.test(text.replace(/"[^"]*"|“[^”]*”|\([^)]*\)|\[[^\]]*\]/g, ''));
}

/** Shortens `text` only at the end of a sentence, outside quotes and brackets: any other cut can reverse its meaning. */
export function extractSnippet(text: string): string {
  const candidates = [...text.matchAll(/[.?!]["”]?(?= )/g)].map((match) =>
    text.slice(0, match.index + match[0].length),
  );
  return (
    candidates.find((snippet) => snippet.length >= MIN_SNIPPET_LENGTH && !hasOpenDelimiter(snippet)) ?? text
  );
}
