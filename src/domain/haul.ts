import * as v from 'valibot';

import { addDays } from './dates';
import { fromHijriDate, toHijriDate } from './hijri';

/** A haul year, and the haul reminder, start this many days before the haul date. */
export const HAUL_LEAD_DAYS = 30;

export const MAX_HIJRI_DAY = 30;

export const haulSchema = v.object({
  month: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(12)),
  day: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_HIJRI_DAY)),
  /** The Hijri year in which the haul first completes. */
  firstYear: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(9000)),
});

export type Haul = v.InferOutput<typeof haulSchema>;
type HaulDay = Pick<Haul, 'month' | 'day'>;

/** Returns the ISO date of the haul in Hijri year `year`. */
export function getHaulDate({ month, day }: HaulDay, year: number, dayOffset: number): string {
  return fromHijriDate({ year, month, day }, dayOffset);
}

/** Returns the Hijri year of the first anniversary on or after `isoDate`. */
function findNextAnniversaryYear(haulDay: HaulDay, isoDate: string, dayOffset: number): number {
  const { year } = toHijriDate(isoDate, dayOffset);
  return getHaulDate(haulDay, year, dayOffset) >= isoDate ? year : year + 1;
}

export function createHaulFromHijriDay(
  { month, day }: HaulDay,
  currentDate: string,
  dayOffset: number,
): Haul {
  return { month, day, firstYear: findNextAnniversaryYear({ month, day }, currentDate, dayOffset) };
}

/** The first haul completes one lunar year after wealth reached the nisab on `nisabDate`. */
export function createHaulFromNisabDate(nisabDate: string, dayOffset: number): Haul {
  const { year, month, day } = toHijriDate(nisabDate, dayOffset);
  return { month, day, firstYear: year + 1 };
}

/** Returns the Hijri year of the next haul, which may be on `currentDate`. */
export function getNextHaulYear(haul: Haul, currentDate: string, dayOffset: number): number {
  return Math.max(haul.firstYear, findNextAnniversaryYear(haul, currentDate, dayOffset));
}

/** Returns the haul year that contains `isoDate`, named by the Hijri year of its haul date. */
export function getHaulYear(haul: Haul | null, isoDate: string, dayOffset: number): number {
  if (!haul) return toHijriDate(isoDate, dayOffset).year;
  return findNextAnniversaryYear(haul, addDays(isoDate, HAUL_LEAD_DAYS + 1), dayOffset) - 1;
}
