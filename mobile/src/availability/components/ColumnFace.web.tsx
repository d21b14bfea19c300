import { type ReactElement, memo } from 'react';
import { Icon } from '@/components/ui';
import { CELL_BOX, type CellFaceProps, DETAIL_TYPE, LOOKS, frameOf, isTall, linesOf } from '../cell-view';

/** So many characters fit any cell, and need no element to clip them. */
const ALWAYS_FITS = 6;

function ClippedText(cell: CellFaceProps): ReactElement {
  return (
    // In a tall cell the words stay in view, under the grid's heading.
    <span className={isTall(cell) ? 'sticky top-20 block w-full' : 'block'}>
      <span className={linesOf(cell) > 1 ? 'line-clamp-2 break-words' : 'block truncate'}>
        {cell.icon && (
          <span className="mr-1 align-[-2px]">
            <Icon name={cell.icon} size={13} tone={LOOKS[cell.look].tone} />
          </span>
        )}
        {cell.text}
      </span>
      {cell.detail ? <span className={`block truncate ${DETAIL_TYPE}`}>{cell.detail}</span> : null}
    </span>
  );
}

/** As few plain elements as will do: a change of day redraws a hundred cells, and each element costs. */
export const CellFace = memo(function CellFace(cell: CellFaceProps) {
  const { box, ink, type } = LOOKS[cell.look];
  const isBare = cell.text.length <= ALWAYS_FITS && !cell.icon && !cell.detail && !isTall(cell);
  return (
    <button
      type="button"
      aria-label={cell.label}
      disabled={cell.disabled}
      onClick={() => cell.onPress(cell.row)}
      style={frameOf(cell)}
      className={`${CELL_BOX} ${box} ${ink} ${type} ${isTall(cell) ? 'flex flex-col py-3' : ''}`}
    >
      {isBare ? cell.text : <ClippedText {...cell} />}
      {cell.highlight > 0 && (
        <span
          key={cell.highlight}
          data-testid="highlight"
          className="absolute inset-0 animate-highlight rounded-control bg-gold opacity-0 mix-blend-multiply"
        />
      )}
    </button>
  );
});
