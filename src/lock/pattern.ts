// A pattern is a list of dot indexes, 0 to 8, numbered row by row.

export const GRID_SIZE = 3;
export const MIN_PATTERN_LENGTH = 4;
export const DOT_INDEXES = Array.from({ length: GRID_SIZE ** 2 }, (_, index) => index);

/** In cells. It is small enough for a stroke to pass between two dots. */
const HIT_RADIUS = 0.34;

/** In cells from the top left corner of the grid. */
export type GridPoint = { x: number; y: number };

export function getDotCenter(dotIndex: number): GridPoint {
  return { x: (dotIndex % GRID_SIZE) + 0.5, y: Math.floor(dotIndex / GRID_SIZE) + 0.5 };
}

export function findDotAt(point: GridPoint): number | undefined {
  return DOT_INDEXES.find((dotIndex) => {
    const center = getDotCenter(dotIndex);
    return Math.hypot(point.x - center.x, point.y - center.y) <= HIT_RADIUS;
  });
}

/** Appends `dotIndex`, preceded by any unused dot that the stroke passes over. A dot is used once. */
export function appendDot(pattern: number[], dotIndex: number): number[] {
  if (pattern.includes(dotIndex)) return pattern;
  const start = getDotCenter(pattern.at(-1) ?? dotIndex);
  const end = getDotCenter(dotIndex);
  const middleIndex = findDotAt({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 });
  return [...new Set([...pattern, middleIndex ?? dotIndex, dotIndex])];
}
