export const ROW_HEIGHT = 54;
export const TIME_COLUMN_WIDTH = 60;
export const END_PADDING = 16;

const MIN_COLUMN_WIDTH = 94;
const MAX_COLUMN_WIDTH = 260;
/** The window moves in steps of this many cells, so most scroll events redraw nothing. */
const STEP = 2;
/** A grid this small is drawn whole, which lets a screen reader walk all of it. */
const WHOLE_GRID_CELLS = 200;

export type Size = { width: number; height: number };
export type Offset = { x: number; y: number };
export type CellIndex = { column: number; row: number };

/** Columns share the spare width of a wide screen, and scroll sideways on a narrow one. */
export function columnWidthFor(viewportWidth: number, columns: number): number {
  const share = Math.floor((viewportWidth - TIME_COLUMN_WIDTH - END_PADDING) / Math.max(columns, 1));
  return Math.min(Math.max(share, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
}

export function anchorAt({ x, y }: Offset, columnWidth: number): CellIndex {
  const stepped = (cells: number): number => Math.max(0, Math.floor(cells / STEP) * STEP);
  return { column: stepped(x / columnWidth), row: stepped(y / ROW_HEIGHT) };
}

function indexesAround(anchor: number, visible: number, count: number): number[] {
  const end = Math.min(count, anchor + Math.ceil(visible) + 2 * STEP);
  const start = Math.max(0, Math.min(anchor, count - Math.ceil(visible)) - STEP);
  return Array.from({ length: end - start }, (_, index) => start + index);
}

type Shape = { columns: number; rows: number; columnWidth: number };

/** The cells to draw: those in view, with a margin on every side. */
export function cellsInWindow(
  anchor: CellIndex,
  viewport: Size,
  { columns, rows, columnWidth }: Shape,
): CellIndex[] {
  const isWhole = columns * rows <= WHOLE_GRID_CELLS;
  const shownColumns = indexesAround(
    anchor.column,
    isWhole ? columns : viewport.width / columnWidth,
    columns,
  );
  const shownRows = indexesAround(anchor.row, isWhole ? rows : viewport.height / ROW_HEIGHT, rows);
  return shownRows.flatMap((row) => shownColumns.map((column) => ({ column, row })));
}
