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

type Window = { first: number; viewportWidth: number; columnWidth: number; columns: number };

/** Whether a column is in view, near enough to be drawn, or neither. `first` is the one at the left edge. */
export function placeInWindow(index: number, window: Window): 'in_view' | 'near' | 'away' {
  const span = Math.ceil((window.viewportWidth - TIME_COLUMN_WIDTH) / window.columnWidth);
  const first = Math.max(0, Math.min(window.first, window.columns - span));
  const distance = Math.max(first - index, index - first - span);
  if (distance <= 0) return 'in_view';
  return distance <= MARGIN || window.columns <= WHOLE_GRID_COLUMNS ? 'near' : 'away';
}
