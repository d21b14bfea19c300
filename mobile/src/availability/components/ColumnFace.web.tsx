import type { ReactElement, ReactNode } from 'react';
import { Icon } from '@/components/ui';
import {
  CELL_BOX,
  type CellView,
  type ColumnFaceProps,
  DETAIL_TYPE,
  LOOKS,
  frameOf,
  isTall,
} from '../cell-view';

function wordsOf(cell: CellView): ReactNode {
  // Only a block's reason can be too long for its cell.
  const text =
    cell.look === 'blocked' ? <span className="line-clamp-2 break-words">{cell.text}</span> : cell.text;
  if (!cell.icon && !cell.detail && !isTall(cell)) return text;
  return (
    // In a tall cell the words stay in view, under the grid's heading.
    <span className={isTall(cell) ? 'sticky top-20 block w-full' : undefined}>
      {cell.icon && (
        <span className="mr-1 align-[-2px]">
          <Icon name={cell.icon} size={13} tone={LOOKS[cell.look].tone} />
        </span>
      )}
      {text}
      {cell.detail ? <span className={`block ${DETAIL_TYPE}`}>{cell.detail}</span> : null}
    </span>
  );
}

/** As few plain elements as will do: a change of day redraws a hundred cells, and each element costs. */
export function ColumnFace({ cells, left, width, highlightOf, onPress }: ColumnFaceProps): ReactElement {
  return (
    <div style={{ position: 'absolute', top: 0, height: '100%', left, width, contain: 'size layout style' }}>
      {cells.map((cell) => {
        const { box, ink, type } = LOOKS[cell.look];
        const highlight = highlightOf(cell);
        return (
          <button
            key={cell.row}
            type="button"
            aria-label={cell.label}
            disabled={cell.disabled}
            onClick={() => onPress(cell.row)}
            style={frameOf(cell, width)}
            className={`${CELL_BOX} ${box} ${ink} ${type} ${isTall(cell) ? 'flex flex-col py-3' : ''}`}
          >
            {highlight === 0 ? (
              wordsOf(cell)
            ) : (
              <>
                {wordsOf(cell)}
                <span
                  key={highlight}
                  data-testid="highlight"
                  className="absolute inset-0 animate-highlight rounded-control bg-gold opacity-0 mix-blend-multiply"
                />
              </>
            )}
          </button>
        );
      })}
    </div>
  );
}
