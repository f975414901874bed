// An ISO date is a local calendar date, 'YYYY-MM-DD'. ISO dates compare correctly as strings.
import dayjs from 'dayjs';
import 'dayjs/locale/id';
import * as v from 'valibot';

import type { Language } from './language';

/** Both ends are inclusive ISO dates. */
export type DateRange = { start: string; end: string };

export const MIN_DATE = '1900-01-01';
export const ALL_DATES: DateRange = { start: MIN_DATE, end: '9999-12-31' };

const MILLISECONDS_PER_DAY = 86_400_000;

const DATE_TEMPLATES = {
  long: 'D MMMM YYYY',
  medium: 'D MMM YYYY',
  dayMonth: 'D MMMM',
  shortDayMonth: 'D MMM',
  monthYear: 'MMMM YYYY',
  month: 'MMMM',
  dateTime: 'D MMM YYYY, HH:mm',
};
export type DateStyle = keyof typeof DATE_TEMPLATES;

export function isIsoDate(value: unknown): value is string {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value) || value < MIN_DATE) return false;
  // Date rolls 30 February over into March, which changes the day number.
  return new Date(value).getUTCDate() === Number(value.slice(8));
}

export const isoDateSchema = v.custom<string>(isIsoDate);
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** Returns the ISO date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date | string): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function addDays(isoDate: string, dayCount: number): string {
  return new Date(Date.parse(isoDate) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Date.parse reads an ISO date as UTC, so daylight saving cannot affect the result. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function toIsoMonth(isoDate: string): string {
  return isoDate.slice(0, 7);
}

export function getMonthIndex(isoDate: string): number {
  return dayjs(isoDate).month();
}

/** Formats an ISO date, a 'YYYY-MM' month or a timestamp. */
export function formatDate(value: string, language: Language, style: DateStyle): string {
  return dayjs(value).locale(language).format(DATE_TEMPLATES[style]);
}

export function formatFileTimestamp(instant: Date | string): string {
  return dayjs(instant).format('YYYY-MM-DD-HHmmss');
}

/** Returns the range from the earliest to the latest `date`, or null if `items` is empty. */
export function findDateRange(items: { date: string }[]): DateRange | null {
  const dates = [...new Set(items.map((item) => item.date))].sort();
  const [start, end] = [dates[0], dates.at(-1)];
  return start && end ? { start, end } : null;
}
