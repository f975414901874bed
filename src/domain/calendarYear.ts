import { addDays, formatDate, type DateRange } from './dates';
import { fromHijriDate, HIJRI_MONTH_NAMES, toHijriDate } from './hijri';
import type { Language } from './language';

export const CALENDARS = ['gregorian', 'hijri'] as const;
export type Calendar = (typeof CALENDARS)[number];

export type CalendarYear = { calendar: Calendar; year: number };

export const MONTH_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export function getCalendarYear(calendar: Calendar, isoDate: string, dayOffset: number): CalendarYear {
  return {
    calendar,
    year: calendar === 'hijri' ? toHijriDate(isoDate, dayOffset).year : Number(isoDate.slice(0, 4)),
  };
}

function getMonthStart({ calendar, year }: CalendarYear, month: number, dayOffset: number): string {
  if (month > MONTH_NUMBERS.length) return getMonthStart({ calendar, year: year + 1 }, 1, dayOffset);
  if (calendar === 'hijri') return fromHijriDate({ year, month, day: 1 }, dayOffset);
  return `${year}-${String(month).padStart(2, '0')}-01`;
}

export function getMonthRange(calendarYear: CalendarYear, month: number, dayOffset: number): DateRange {
  return {
    start: getMonthStart(calendarYear, month, dayOffset),
    end: addDays(getMonthStart(calendarYear, month + 1, dayOffset), -1),
  };
}

export function getYearRange(calendarYear: CalendarYear, dayOffset: number): DateRange {
  return {
    start: getMonthStart(calendarYear, 1, dayOffset),
    end: getMonthRange(calendarYear, MONTH_NUMBERS.length, dayOffset).end,
  };
}

export function getMonthName(calendarYear: CalendarYear, month: number, language: Language): string {
  return calendarYear.calendar === 'hijri'
    ? (HIJRI_MONTH_NAMES[language][month - 1] ?? '')
    : formatDate(getMonthStart(calendarYear, month, 0), language, 'month');
}
