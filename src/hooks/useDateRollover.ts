import { useEffect } from 'react';

import { refreshCurrentDate } from '@/state/currentDateStore';

import { useAppStateChange } from './useAppState';

/** Polling, unlike a timer set for midnight, also follows a change of the clock or the time zone. */
const POLL_INTERVAL_MS = 1000;

export function useDateRollover(): void {
  useAppStateChange(refreshCurrentDate);
  useEffect(() => {
    const intervalId = setInterval(refreshCurrentDate, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
}
