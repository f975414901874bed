import { create } from 'zustand';

import { toIsoDate } from '@/domain/dates';

/** Today's ISO date in the device's time zone. */
export const useCurrentDate = create<string>(() => toIsoDate(new Date()));

export function refreshCurrentDate(): void {
  useCurrentDate.setState(toIsoDate(new Date()));
}
