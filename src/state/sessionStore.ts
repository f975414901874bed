import { create } from 'zustand';

/** App is keyed by this id. */
export const useSessionId = create<number>(() => 0);

/** Unmounts every screen and runs startup again. */
export function restartApp(): void {
  useSessionId.setState((sessionId) => sessionId + 1);
}
