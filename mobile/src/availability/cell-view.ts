import type { IconName, Tone } from '@/components/ui';
import { ROW_HEIGHT } from './grid-window';

const GAP = 6;
/** Cells have a fixed size, so their text grows only this far; the label says it all. */
export const MAX_GRID_FONT_SCALE = 1.25;

const PRICE = 'font-body-bold text-[15px] leading-[22px]';
const STATE = 'font-body-semibold text-[13px] leading-[19px]';

export const LOOKS = {
  free: { box: 'border border-primary-outline bg-white', ink: 'text-primary', type: PRICE, tone: 'primary' },
  held: { box: 'bg-gold-soft', ink: 'text-gold-ink', type: STATE, tone: 'warning' },
  booked: { box: 'bg-taken', ink: 'text-muted', type: STATE, tone: 'muted' },
  filled: { box: 'bg-primary', ink: 'text-white', type: STATE, tone: 'inverse' },
  blocked: {
    box: 'border border-dashed border-muted bg-field',
    ink: 'text-muted',
    type: 'font-body-semibold text-[12px] leading-[16px]',
    tone: 'muted',
  },
  idle: {
    box: 'border border-line bg-white',
    ink: 'text-muted',
    type: 'font-body text-[12px] leading-[16px]',
    tone: 'muted',
  },
} satisfies Record<string, { box: string; ink: string; type: string; tone: Tone }>;

export const CELL_BOX = 'absolute rounded-control px-1 active:opacity-60';
export const DETAIL_TYPE = 'font-body text-[12px] leading-[16px]';

/** Only plain values, so that a cell is redrawn only when what it shows changes. */
export type CellView = {
  /** The index of its first slot. */
  row: number;
  /** How many slots it covers. */
  rows: number;
  look: keyof typeof LOOKS;
  text: string;
  /** A second, smaller line. */
  detail?: string;
  icon?: IconName;
  /** For screen readers. */
  label: string;
  disabled?: boolean;
};

export type ColumnFaceProps = {
  cells: CellView[];
  left: number;
  width: number;
  /** Each new number above zero highlights a cell for a moment. */
  highlightOf: (cell: CellView) => number;
  onPress: (row: number) => void;
};

export function frameOf({ row, rows }: CellView, width: number): Record<'top' | 'width' | 'height', number> {
  return { top: row * ROW_HEIGHT, width: width - GAP, height: rows * ROW_HEIGHT - GAP };
}

/** A block's reason may take the line that a detail would, and more in a tall cell. */
export function linesOf({ look, detail, rows }: CellView): number {
  return (look === 'blocked' || look === 'idle') && (rows > 1 || !detail) ? 2 : 1;
}

/** A cell this tall may be partly out of view, so its words go at its top. */
export function isTall({ rows }: CellView): boolean {
  return rows > 6;
}
