export const ROW_HEIGHT = 50;
export const TIME_COLUMN_WIDTH = 60;
export const END_PADDING = 16;

const MIN_COLUMN_WIDTH = 94;
const MAX_COLUMN_WIDTH = 260;
/** Of a price's characters, on average, with the cell's padding shared out. */
const CHARACTER_WIDTH = 10;
/** Columns kept ready on each side of those in view. */
const MARGIN = 2;
/** A grid this small is drawn whole, which lets a screen reader walk all of it. */
const WHOLE_GRID_COLUMNS = 12;

export type Size = { width: number; height: number };
export type Offset = { x: number; y: number };

/** Columns share the spare width of a wide screen, and scroll sideways on a narrow one. */
export function columnWidthFor(viewportWidth: number, columns: number, longestText: number): number {
  const share = Math.floor((viewportWidth - TIME_COLUMN_WIDTH - END_PADDING) / Math.max(columns, 1));
  return Math.min(Math.max(share, MIN_COLUMN_WIDTH, longestText * CHARACTER_WIDTH), MAX_COLUMN_WIDTH);
}

/** Indexes of columns or rows; `to` is the first one past it. */
export type Range = { from: number; to: number };

/** Those that can be in view while `first` is at the edge. */
export function rangeInView(first: number, fitting: number, count: number): Range {
  const from = Math.max(0, Math.min(first, count - Math.ceil(fitting)));
  return { from, to: Math.min(count, from + Math.ceil(fitting) + 1) };
}

export function columnsToDraw({ from, to }: Range, count: number): Range {
  return count <= WHOLE_GRID_COLUMNS
    ? { from: 0, to: count }
    : { from: Math.max(0, from - MARGIN), to: to + MARGIN };
}

export function isIn({ from, to }: Range, index: number): boolean {
  return from <= index && index < to;
}
