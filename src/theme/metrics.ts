export const GUTTER = 16;
export const GAP = 10;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;

export const RADII = { field: 14, row: 18, card: 22, sheet: 32, pill: 999 };

export const MOTION_DURATION_MS = 200;
