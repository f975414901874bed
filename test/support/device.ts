import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';

/** Longer than every debounce and animation. */
const SETTLE_DURATION_MS = 300;
const SETTLE_STEP_COUNT = 5;

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_eventType, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending work finish. React renders between the steps, and a render can start further queries. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1)
    await advanceTime(SETTLE_DURATION_MS / SETTLE_STEP_COUNT);
}

/** Sets the wall clock to a local date and time, and gives the app a second to notice. */
export async function setClock(localDateTime: string) {
  jest.setSystemTime(new Date(localDateTime));
  await advanceTime(1000);
  await settleApp();
}

export async function setAppState(appState: AppStateStatus) {
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await settleApp();
}

export async function resumeAfter(backgroundSeconds: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + backgroundSeconds * 1000);
  await setAppState('active');
}

export async function pressAndroidBack() {
  act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
  await settleApp();
}
