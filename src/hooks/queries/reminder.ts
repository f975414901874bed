import { useQuery } from '@tanstack/react-query';

import { hasFitrRecordSince } from '@/db/recordsRepository';
import { getFitrSeason, selectReminder, type Reminder } from '@/domain/reminders';
import { useCurrentDate } from '@/state/currentDateStore';
import { useServices } from '@/state/services';
import { useSettingsStore } from '@/state/settingsStore';

import { usePendingChanges } from './pendingChanges';
import { useZakatBalances } from './snapshots';

export function useReminder(): Reminder | null {
  const { database } = useServices();
  const currentDate = useCurrentDate();
  const settings = useSettingsStore();
  const balances = useZakatBalances();
  const pendingChanges = usePendingChanges();
  const seasonStart = getFitrSeason(currentDate, settings.hijriDayOffset).start;
  const { data: isFitrRecorded } = useQuery({
    queryKey: ['isFitrRecorded', seasonStart],
    queryFn: () => database.runRead((connection) => hasFitrRecordSince(connection, seasonStart)),
  });

  if (!balances || !pendingChanges || isFitrRecorded === undefined) return null;
  return selectReminder({
    currentDate,
    settings,
    snapshots: balances.map((balance) => balance.snapshot),
    isFitrRecorded,
    oldestChangedAt: pendingChanges.oldestChangedAt,
  });
}
