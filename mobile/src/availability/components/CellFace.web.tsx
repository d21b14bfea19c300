import { memo } from 'react';
import { Icon } from '@/components/ui';
import { CELL_BOX, type CellFaceProps, DETAIL_TYPE, LOOKS, frameOf, linesOf } from '../cell-view';

/** Plain elements: a change of day redraws a hundred cells, and React Native's own cost a browser far more. */
export const CellFace = memo(function CellFace(cell: CellFaceProps) {
  const { box, ink, type, tone } = LOOKS[cell.look];
  return (
    <button
      type="button"
      aria-label={cell.label}
      disabled={cell.disabled}
      onClick={() => cell.onPress(cell.column, cell.row)}
      style={frameOf(cell)}
      className={`flex flex-col [contain:strict] ${CELL_BOX} ${box} ${ink}`}
    >
      {cell.highlight > 0 && (
        <span
          key={cell.highlight}
          data-testid="highlight"
          className="absolute inset-0 animate-highlight bg-gold opacity-0"
        />
      )}
      <span
        className={`relative max-w-full ${type} ${linesOf(cell) > 1 ? 'line-clamp-2 break-words' : 'truncate'}`}
      >
        {cell.icon && (
          <span className={cell.text ? 'mr-1 align-[-2px]' : 'align-[-2px]'}>
            <Icon name={cell.icon} size={13} tone={tone} />
          </span>
        )}
        {cell.text}
      </span>
      {cell.detail ? (
        <span className={`relative max-w-full truncate ${DETAIL_TYPE}`}>{cell.detail}</span>
      ) : null}
    </button>
  );
});
