import type { AppDriver } from '../support/appDriver';

/** `query` is the preview's URL query. `reach` leads from the first screen to the state. */
export type ScreenState = {
  query?: string;
  reach?: (app: AppDriver, text: AppDriver['text']) => Promise<void>;
};
export type ScreenStates = Record<string, ScreenState>;

export const TYPICAL: ScreenState = { query: 'scenario=typical' };
export const EXTREMES: ScreenState = { query: 'scenario=extremes' };
export const FULL_DISK: ScreenState = { query: 'scenario=typical&fault=fullDisk' };

/** Returns the state that `step` reaches from `base`. */
export function extendState(base: ScreenState, step: ScreenState['reach']): ScreenState {
  return {
    query: base.query,
    async reach(app, text) {
      await base.reach?.(app, text);
      await step(app, text);
    },
  };
}
