import type { ComponentProps, DragEvent, ReactElement } from 'react';
import { classes } from '@/lib/classes';
import { colors } from '@/theme';
import { TileMarks } from './TileMarks';
import { TILE_LOOKS, type TileFaceProps, movableIn, titleLinesOf } from './tiles';

const BOX =
  'absolute inset-x-0.5 flex cursor-pointer flex-col overflow-hidden rounded-[10px] px-1.5 py-1 text-left font-body-semibold text-[12px] leading-[15px]';
/** A free tile has no content until it is pointed at, which keeps hundreds of them cheap. */
const FREE =
  'hover:bg-primary-tint hover:before:content-[attr(data-title)] focus-visible:before:content-[attr(data-title)]';
const HATCHING = `repeating-linear-gradient(135deg, transparent 0 7px, ${colors.line} 7px 9px)`;

/** The browser's own dragging, which brings scrolling at the edges and Escape. */
function gesturesOf({ tile, onPress, onLift, onAim }: TileFaceProps): ComponentProps<'button'> {
  const { subject } = tile;
  if (subject.kind === 'destination') {
    const aim = (): void => onAim(subject.place);
    const leave = (): void => onAim(undefined);
    const accept = (event: DragEvent): void => {
      event.preventDefault();
      aim();
    };
    return {
      onMouseEnter: aim,
      onMouseLeave: leave,
      onFocus: aim,
      onDragEnter: accept,
      onDragOver: accept,
      onDragLeave: leave,
      onDrop(event) {
        event.preventDefault();
        onPress(subject);
      },
    };
  }
  const booking = movableIn(tile);
  if (!booking) return {};
  return {
    draggable: true,
    onDragStart({ clientY, currentTarget, dataTransfer }) {
      const grabbedAt = clientY - currentTarget.getBoundingClientRect().top;
      dataTransfer.effectAllowed = 'move';
      dataTransfer.setData('text/plain', booking.player_name);
      // Chromium ends a drag whose page changes as it starts.
      setTimeout(() => onLift({ booking, grabbedAt }));
    },
    onDragEnd: () => void setTimeout(() => onLift(null)),
  };
}

/** As few plain elements as will do: a change of day redraws hundreds of tiles. */
export function TileFace(props: TileFaceProps): ReactElement {
  const { tile, isChosen, onPress } = props;
  const { look, title, detail } = tile;
  const { box, ink } = TILE_LOOKS[look];
  const gap = look === 'catcher' ? 0 : 1;
  return (
    <button
      type="button"
      aria-label={tile.label}
      aria-current={isChosen || undefined}
      title={detail && tile.label}
      data-title={title}
      onClick={() => onPress(tile.subject)}
      {...gesturesOf(props)}
      style={{
        top: tile.top + gap,
        height: tile.height - 2 * gap,
        backgroundImage: look === 'blocked' ? HATCHING : undefined,
      }}
      className={classes(
        BOX,
        box,
        ink,
        look === 'free' ? FREE : 'hover:brightness-95',
        isChosen && 'ring-2 ring-inset ring-primary',
      )}
    >
      {look === 'destination' && title}
      {detail && (
        <>
          <span
            className="line-clamp-1 w-full shrink-0 break-words"
            style={{ WebkitLineClamp: titleLinesOf(tile) }}
          >
            {title}
          </span>
          <span className="font-body text-[11px] [&>*]:mr-0.5 [&>*]:align-[-2px]">
            <TileMarks tile={tile} />
            {detail}
          </span>
        </>
      )}
    </button>
  );
}
