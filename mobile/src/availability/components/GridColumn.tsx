import type { SlotStatus } from '@sports-complex/contract';
import { type ReactElement, memo, useState } from 'react';
import type { CellView } from '../cell-view';
import type { Range } from '../grid-window';
import { ColumnFace } from './ColumnFace';

export type ColumnView = {
  cells: CellView[];
  /** By row. */
  statuses: SlotStatus[];
  /** The start of the first row. */
  startsAt: string;
};

type Changes = Omit<ColumnView, 'cells'> & { rows: number[]; count: number };

/** One column serves its court on every day, so only a change to the same slots counts. */
function useLatestChange({ statuses, startsAt }: ColumnView): Changes {
  const [seen, setSeen] = useState<Changes>({ statuses, startsAt, rows: [], count: 0 });
  const isSameDay = seen.startsAt === startsAt && seen.statuses.length === statuses.length;
  const rows = isSameDay ? statuses.flatMap((status, row) => (status === seen.statuses[row] ? [] : row)) : [];
  if (isSameDay && rows.length === 0) return seen;
  const change = { statuses, startsAt, rows, count: seen.count + 1 };
  setSeen(change);
  return change;
}

/** Cells in the rows on show, with whatever was there before around them. */
function amongEarlier(cells: CellView[], earlier: CellView[], { from, to }: Range): CellView[] {
  const shown = cells.filter(({ row, rows }) => row < to && row + rows > from);
  const firstRow = shown[0]?.row ?? from;
  return [
    ...earlier.filter(({ row, rows }) => row + rows <= firstRow),
    ...shown,
    ...earlier.filter(({ row }) => row >= to),
  ];
}

type Props = {
  id: string;
  left: number;
  width: number;
  view: ColumnView;
  /** Set while the grid catches up with a change: only these rows are drawn anew. */
  urgentRows?: Range;
  earlier?: ColumnView;
  onPress: (id: string, row: number) => void;
};

export const GridColumn = memo(function GridColumn({
  id,
  view,
  urgentRows,
  earlier,
  onPress,
  ...frame
}: Props): ReactElement {
  const change = useLatestChange(view);
  return (
    <ColumnFace
      {...frame}
      cells={urgentRows ? amongEarlier(view.cells, earlier?.cells ?? [], urgentRows) : view.cells}
      highlightOf={({ row: first, rows }) =>
        change.rows.some((row) => first <= row && row < first + rows) ? change.count : 0
      }
      onPress={(row) => onPress(id, row)}
    />
  );
});
