import { useEffect, useRef } from 'react';

import { shouldLockOnResume, type ClockReading } from '@/lock/rules';
import { lockApp } from '@/state/lockStore';
import { useServices } from '@/state/services';
import { useSettingsStore } from '@/state/settingsStore';

import { useAppStateChange, useIsAppActive } from '../useAppState';

function readClocks(): ClockReading {
  return { wallTime: Date.now(), monotonicTime: performance.now() };
}

/** While the lock is on: locks after the background timeout, and hides the content from the app switcher. */
export function useAutoLock(): { isCovered: boolean } {
  const { screenCapture, snackbar } = useServices();
  const lockEnabled = useSettingsStore((settings) => settings.lockEnabled);
  const backgroundedAtRef = useRef<ClockReading | null>(null);

  // 'inactive' is not timed, because the Face ID prompt itself causes it.
  useAppStateChange((appState) => {
    if (appState === 'background') backgroundedAtRef.current ??= readClocks();
    if (appState !== 'active' || backgroundedAtRef.current === null) return;
    if (lockEnabled && shouldLockOnResume(backgroundedAtRef.current, readClocks())) {
      lockApp();
      snackbar.dismissMessage();
    }
    backgroundedAtRef.current = null;
  });

  const isAppActive = useIsAppActive();
  useEffect(() => {
    // Android rejects the call while the app has no activity. Each resume repeats it.
    if (isAppActive) screenCapture.setProtection(lockEnabled).catch(() => undefined);
  }, [screenCapture, lockEnabled, isAppActive]);

  return { isCovered: lockEnabled && !isAppActive };
}
