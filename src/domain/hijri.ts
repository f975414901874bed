import { CalendarDate, IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';

import type { Language } from './language';

export type HijriDate = { year: number; month: number; day: number };

export const HIJRI_DAY_OFFSETS = [-2, -1, 0, 1, 2] as const;

// prettier-ignore
export const HIJRI_MONTH_NAMES: Record<Language, string[]> = {
  en: [
    'Muharram', 'Safar', 'Rabi‘ al-Awwal', 'Rabi‘ al-Thani', 'Jumada al-Ula', 'Jumada al-Akhirah',
    'Rajab', 'Sha‘ban', 'Ramadan', 'Shawwal', 'Dhu al-Qa‘dah', 'Dhu al-Hijjah',
  ],
  id: [
    'Muharam', 'Safar', 'Rabiulawal', 'Rabiulakhir', 'Jumadilawal', 'Jumadilakhir',
    'Rajab', 'Syakban', 'Ramadan', 'Syawal', 'Zulkaidah', 'Zulhijah',
  ],
};

const calendar = new IslamicUmalquraCalendar();

/** Converts to Umm al-Qura. A positive `dayOffset` makes the Hijri date later. */
export function toHijriDate(isoDate: string, dayOffset: number): HijriDate {
  const { year, month, day } = toCalendar(parseDate(isoDate).add({ days: dayOffset }), calendar);
  return { year, month, day };
}

/** The inverse of toHijriDate. CalendarDate constrains day 30 to day 29 in a short month. */
export function fromHijriDate({ year, month, day }: HijriDate, dayOffset: number): string {
  const unadjustedDate = new CalendarDate(calendar, year, month, day).toString();
  return parseDate(unadjustedDate).subtract({ days: dayOffset }).toString();
}

export function formatHijriDayMonth({ month, day }: Omit<HijriDate, 'year'>, language: Language): string {
  return `${day} ${HIJRI_MONTH_NAMES[language][month - 1]}`;
}

export function formatHijriDate(date: HijriDate, language: Language): string {
  return `${formatHijriDayMonth(date, language)} ${date.year}`;
}
