import { addDays, countDaysBetween, toIsoDate, type DateRange } from './dates';
import { getHaulDate, getHaulYear, HAUL_LEAD_DAYS } from './haul';
import { fromHijriDate, toHijriDate } from './hijri';
import type { Settings } from './settings';
import type { CalcSnapshot } from './zakat/snapshot';

const RAMADAN = 9;
const SHAWWAL = 10;
const BACKUP_REMINDER_DAYS = 30;

export type Reminder = { type: 'haul'; haulDate: string } | { type: 'fitr' } | { type: 'backup' };

export type ReminderInputs = {
  currentDate: string;
  settings: Settings;
  snapshots: CalcSnapshot[];
  /** Whether a Fitr record is dated on or after the start of getFitrSeason(). */
  isFitrRecorded: boolean;
  /** The timestamp of the oldest change that no backup holds. */
  oldestChangedAt: string | null;
};

/** Returns 1 Ramadan through 1 Shawwal of the Hijri year that contains `currentDate`. */
export function getFitrSeason(currentDate: string, dayOffset: number): DateRange {
  const { year } = toHijriDate(currentDate, dayOffset);
  return {
    start: fromHijriDate({ year, month: RAMADAN, day: 1 }, dayOffset),
    end: fromHijriDate({ year, month: SHAWWAL, day: 1 }, dayOffset),
  };
}

function findHaulReminder({ currentDate, settings, snapshots }: ReminderInputs): Reminder | null {
  const { haul, hijriDayOffset, haulReminderDismissedOn } = settings;
  if (!haul) return null;
  const haulYear = getHaulYear(haul, currentDate, hijriDayOffset);
  if (haulYear < haul.firstYear) return null;

  const haulDate = getHaulDate(haul, haulYear, hijriDayOffset);
  const isCalculated = snapshots.some(({ type, date }) => type === 'maal' && date >= haulDate);
  // A dismissal before the haul date lasts only until that date.
  const visibleSince = currentDate < haulDate ? addDays(haulDate, -HAUL_LEAD_DAYS) : haulDate;
  const isDismissed = haulReminderDismissedOn !== null && haulReminderDismissedOn >= visibleSince;
  return isCalculated || isDismissed ? null : { type: 'haul', haulDate };
}

function findFitrReminder({ currentDate, settings, isFitrRecorded }: ReminderInputs): Reminder | null {
  const { start, end } = getFitrSeason(currentDate, settings.hijriDayOffset);
  const isDismissed = settings.fitrReminderDismissedOn !== null && settings.fitrReminderDismissedOn >= start;
  return currentDate >= start && currentDate <= end && !isFitrRecorded && !isDismissed
    ? { type: 'fitr' }
    : null;
}

function findBackupReminder({ currentDate, settings, oldestChangedAt }: ReminderInputs): Reminder | null {
  const isOverdueSince = (isoDate: string): boolean =>
    countDaysBetween(isoDate, currentDate) >= BACKUP_REMINDER_DAYS;
  if (oldestChangedAt === null || !isOverdueSince(toIsoDate(oldestChangedAt))) return null;
  const dismissedOn = settings.backupReminderDismissedOn;
  return dismissedOn === null || isOverdueSince(dismissedOn) ? { type: 'backup' } : null;
}

/** Returns the one reminder that Journey shows. */
export function selectReminder(inputs: ReminderInputs): Reminder | null {
  return findHaulReminder(inputs) ?? findFitrReminder(inputs) ?? findBackupReminder(inputs);
}
