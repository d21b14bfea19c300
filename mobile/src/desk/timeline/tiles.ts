import {
  type Block,
  type Place,
  type Span,
  type StaffBooking,
  bookingAsOf,
  formatTimes,
  hoursOn,
  overlaps,
  slotsOn,
  toInstant,
} from '@sports-complex/contract';
import { type PricedPlace, type Scene, destinationsOn } from '../moves';
import type { Lifted } from '../useMover';
import { type Money, isSettled, partyName, paymentNote } from '../wording';
import { type Column, type Frame, type Scale, frameOf } from './layout';

/** What a tap on a tile is about. */
export type Subject =
  | { kind: 'free'; place: Place }
  | { kind: 'booking'; booking: StaffBooking }
  | { kind: 'block'; block: Block }
  | { kind: 'destination'; booking: StaffBooking; place: PricedPlace };

export const TILE_LOOKS = {
  free: { box: '', ink: 'text-primary', tone: 'primary' },
  settled: { box: 'bg-primary-tint', ink: 'text-primary', tone: 'primary' },
  owing: { box: 'bg-gold-soft', ink: 'text-gold-ink', tone: 'gold' },
  blocked: { box: 'bg-taken', ink: 'text-muted', tone: 'muted' },
  destination: {
    box: 'border border-dashed border-primary-outline bg-white',
    ink: 'text-primary',
    tone: 'primary',
  },
  /** Catches a drop, unseen. */
  catcher: { box: '', ink: '', tone: 'primary' },
} as const;

export type Tile = Frame & {
  key: string;
  look: keyof typeof TILE_LOOKS;
  label: string;
  title: string;
  detail?: string;
  subject: Subject;
};

export type TileFaceProps = {
  tile: Tile;
  isChosen: boolean;
  onPress(subject: Subject): void;
  /** With null, a drag has ended. */
  onLift(lifted: Lifted | null): void;
  /** The pointer is over this destination, or over none. */
  onAim(place: PricedPlace | undefined): void;
};

type Canvas = Scene & { column: Column; scale: Scale; money: Money };

/** What is left of a span around others, which are in order. */
function around(span: Span, others: Span[]): Span[] {
  const cuts = others.filter((other) => overlaps(other, span));
  return [span.starts_at, ...cuts.map(({ ends_at }) => ends_at)]
    .map((starts_at, index) => ({ starts_at, ends_at: cuts[index]?.starts_at ?? span.ends_at }))
    .filter((piece) => piece.starts_at < piece.ends_at);
}

/** By its place on the page, so that a change of day reuses most elements. */
function keyAt(scale: Scale, { starts_at }: Span): string {
  return String(Date.parse(starts_at) - scale.from);
}

function freeTiles({ catalog, day, now, column, scale }: Canvas, taken: Span[]): Tile[] {
  if (!catalog.resources.get(column.id)?.active) return [];
  const instant = toInstant(now);
  return slotsOn(catalog, column.type, day.date).flatMap(({ time, starts_at, ends_at }) => {
    const place = { resource_id: column.id, starts_at, ends_at };
    if (ends_at <= instant || taken.some((other) => overlaps(other, place))) return [];
    return {
      ...frameOf(scale, place),
      key: keyAt(scale, place),
      look: 'free',
      label: `${column.name}, ${time}, free`,
      title: `+ ${time}`,
      subject: { kind: 'free', place },
    };
  });
}

function destinationTiles(canvas: Canvas, { booking, grabbedAt }: Lifted): Tile[] {
  const { catalog, day, column, scale, money } = canvas;
  const resource = catalog.resources.get(column.id);
  const slotHeight = (hoursOn(catalog, day.date)?.slot_minutes ?? 0) * scale.pixelsPerMinute;
  return (resource ? destinationsOn(canvas, resource, booking) : []).map((place) => {
    const frame = frameOf(scale, place);
    const height = column.type === 'court' ? slotHeight : frame.height;
    const [time, price] = [catalog.calendar.timeOf(place.starts_at), money(place.price_cents)];
    return {
      // A dragged block snaps to the start nearest to its own top, wherever it is held.
      top: frame.top + (grabbedAt === undefined ? 0 : grabbedAt - height / 2),
      height,
      key: `destination ${place.starts_at}`,
      look: grabbedAt === undefined ? 'destination' : 'catcher',
      label: `Move to ${column.name}, ${time}, ${price}`,
      title: place.price_cents === booking.price_cents ? time : `${time} ${price}`,
      subject: { kind: 'destination', booking, place },
    };
  });
}

function bookingTile({ catalog, now, column, scale, money }: Canvas, booking: StaffBooking): Tile {
  const detail = paymentNote(booking, money);
  const repeat = booking.standing_id ? ', every week' : '';
  return {
    ...frameOf(scale, booking),
    key: keyAt(scale, booking),
    look: isSettled(booking) ? 'settled' : 'owing',
    label: `${column.name}, ${formatTimes(catalog.calendar, booking)}, ${partyName(booking)}, ${detail}${repeat}`,
    title: partyName(booking),
    detail,
    subject: { kind: 'booking', booking: bookingAsOf(booking, now) },
  };
}

/** A block makes way for the games that were played before it was made. */
function blockTiles({ catalog, column, scale }: Canvas, block: Block, bookings: Span[]): Tile[] {
  const shownFrom = ({ starts_at }: Span): string =>
    catalog.calendar.timeOf(Math.max(scale.from, Date.parse(starts_at)));
  return around(block, bookings)
    .map((piece): Tile => ({
      ...frameOf(scale, piece),
      key: `${block.id} ${piece.starts_at}`,
      look: 'blocked',
      label: `${column.name}, ${shownFrom(piece)}, ${block.reason}, blocked`,
      title: block.reason,
      detail: 'Blocked',
      subject: { kind: 'block', block },
    }))
    .filter(({ height }) => height > 0);
}

/** One column's tiles in reading order, with the places for a lifted booking over them. */
export function tilesOf(canvas: Canvas, lifted?: Lifted): Tile[] {
  const isHere = ({ resource_id }: Place): boolean => resource_id === canvas.column.id;
  const [bookings, blocks] = [canvas.day.bookings.filter(isHere), canvas.day.blocks.filter(isHere)];
  const standing = [
    ...blocks.flatMap((block) => blockTiles(canvas, block, bookings)),
    ...bookings.map((booking) => bookingTile(canvas, booking)),
    ...(lifted ? [] : freeTiles(canvas, [...bookings, ...blocks])),
  ].sort((a, b) => a.top - b.top);
  return lifted ? [...standing, ...destinationTiles(canvas, lifted)] : standing;
}

/** Pixels that a line of a tile's text takes, and its padding. */
const LINE = 15;
const PADDING = 10;
const LETTERS_IN_LINE = 13;

/** How many lines its title may have, leaving room for all of what is owed. */
export function titleLinesOf({ height, detail = '' }: Tile): number {
  const detailLines = Math.ceil(detail.length / LETTERS_IN_LINE);
  return Math.min(3, Math.max(1, Math.floor((height - PADDING) / LINE) - detailLines));
}

export function movableIn({ subject }: Tile): StaffBooking | null {
  return subject.kind === 'booking' && subject.booking.status === 'confirmed' ? subject.booking : null;
}
