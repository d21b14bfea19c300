import type { SlotStatus } from '@sports-complex/contract';
import { type ReactElement, memo, useState } from 'react';
import { View } from 'react-native';
import type { CellView } from '../cell-view';
import { CellFace } from './CellFace';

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

type Props = {
  id: string;
  left: number;
  width: number;
  viewOf: (id: string) => ColumnView;
  onPress: (id: string, row: number) => void;
};

function Cells({
  view,
  id,
  width,
  onPress,
}: Omit<Props, 'left' | 'viewOf'> & { view: ColumnView }): ReactElement[] {
  const change = useLatestChange(view);
  const press = (row: number): void => onPress(id, row);
  return view.cells.map((cell) => (
    <CellFace
      key={cell.row}
      {...cell}
      width={width}
      highlight={change.rows.some((row) => cell.row <= row && row < cell.row + cell.rows) ? change.count : 0}
      onPress={press}
    />
  ));
}

export const GridColumn = memo(function GridColumn({ id, left, width, viewOf, onPress }: Props) {
  return (
    <View style={{ position: 'absolute', top: 0, bottom: 0, left, width }}>
      <Cells view={viewOf(id)} id={id} width={width} onPress={onPress} />
    </View>
  );
});
