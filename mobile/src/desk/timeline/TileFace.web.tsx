import type { CSSProperties, ComponentProps, DragEvent, ReactElement } from 'react';
import { classes } from '@/lib/classes';
import { colors } from '@/theme';
import { HEADING_HEIGHT } from './Rulers';
import { TileMarks } from './TileMarks';
import { TILE_LOOKS, type TileFaceProps, movableIn, titleLinesOf } from './tiles';

const BOX =
  'absolute inset-x-0.5 flex cursor-pointer flex-col overflow-clip [contain:size_layout] rounded-[10px] py-1 pl-1.5 pr-0.5 text-left font-body-semibold text-[12px] leading-[15px]';
/** A free tile has no children, which keeps hundreds of them cheap. */
const FREE =
  "hover:bg-primary-tint max-lg:before:m-auto max-lg:before:text-primary-outline max-lg:before:content-['+'] lg:hover:before:content-[attr(data-title)] lg:focus-visible:before:content-[attr(data-title)]";
/** The words of a taller tile stay in view while it scrolls under the courts' names. */
const TALL = 120;
const FOLLOWING: CSSProperties = { position: 'sticky', top: HEADING_HEIGHT + 4 };
const HATCHING = `repeating-linear-gradient(135deg, transparent 0 7px, ${colors.line} 7px 9px)`;

function bringIntoView(tile: HTMLElement | null): void {
  tile?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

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

/** As few plain elements as will do: a change of day redraws hundreds of tiles, and leaves nothing to memoise. */
export function TileFace(props: TileFaceProps): ReactElement {
  'use no memo';
  const { tile, isChosen, onPress } = props;
  const { look, title, detail } = tile;
  const { box, ink } = TILE_LOOKS[look];
  const gap = look === 'catcher' ? 0 : 1;
  return (
    <button
      ref={isChosen ? bringIntoView : undefined}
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
        <span className="w-full" style={tile.height > TALL ? FOLLOWING : undefined}>
          <span className="line-clamp-1 break-words" style={{ WebkitLineClamp: titleLinesOf(tile) }}>
            {title}
          </span>
          <span className="block font-body text-[11px] [&>*]:ml-0.5 [&>*]:!inline-block [&>*]:align-[-2px]">
            {detail}
            <TileMarks tile={tile} />
          </span>
        </span>
      )}
    </button>
  );
}
