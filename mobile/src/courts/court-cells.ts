import {
  type Booking,
  type Catalog,
  type CourtGrid,
  type DayOffer,
  type Slot,
  type Span,
  type Watch,
  contains,
  formatShortLength,
  isTooLateToBook,
  lengthsOf,
  minutesIn,
  offersOn,
  overlaps,
} from '@sports-complex/contract';
import { type CellView, blockReasonAt, placeAt } from '@/availability';
import { priceText } from './price-text';

/** All that a member's grid is drawn from. */
export type GridScene = {
  catalog: Catalog;
  grid: CourtGrid;
  /** The grid's slots that are shown. */
  slots: Slot[];
  now: number;
  /** Null shows whichever length fits. */
  minutes: number | null;
  bookings: Booking[];
  watches: Watch[];
  moving?: Booking;
  mayBook: boolean;
};

type Column = CourtGrid['courts'][number];

/** What a tap on a cell leads to: its offer, the member's booking, or else a watch on its time. */
type CourtCell = CellView & { offer?: DayOffer; booking?: Booking; span: Span };

/** One slot's part of a cell. Neighbours that say the same are joined, unless they are offers. */
type Face = Omit<CourtCell, 'row' | 'rows' | 'span'>;

function offerFace(
  { catalog, moving, minutes: wanted, mayBook }: GridScene,
  offer: DayOffer,
  usual?: number,
): Face {
  if (!mayBook) return { look: 'idle', text: 'Free', label: 'free', disabled: true };
  const minutes = minutesIn(offer);
  const text = priceText(offer.price_cents, catalog.currency, moving);
  if (minutes === (moving ? minutesIn(moving) : (wanted ?? usual)))
    return { look: 'free', text, label: `free, ${text}`, offer };
  const detail = formatShortLength(minutes);
  return { look: 'free', text, detail, label: `free, ${text}, ${detail}`, offer };
}

function takenFace(
  { grid, watches, moving, mayBook }: GridScene,
  court: Column,
  slot: Slot,
  status?: string,
): Face {
  const disabled = Boolean(moving) || !mayBook;
  if (status === 'blocked') {
    const reason = blockReasonAt(grid, placeAt(court.id, slot));
    return { look: 'blocked', text: reason, label: `blocked, ${reason}`, disabled };
  }
  const look = status === 'held' ? 'held' : 'booked';
  if (watches.some((watch) => watch.sport === court.sport && overlaps(watch, slot)))
    return { look, text: 'Watching', icon: 'notifications', label: `${look}, watching`, disabled };
  return look === 'held'
    ? { look, text: 'Held', icon: 'time-outline', label: look, disabled }
    : { look, text: 'Booked', label: look, disabled };
}

function facesOf(scene: GridScene, court: Column): Face[] {
  const { catalog, grid, now, moving } = scene;
  const search = {
    date: grid.date,
    now,
    moving,
    resource_ids: [court.id],
    minutes: scene.minutes ?? 'first_fit',
  } as const;
  const offers = new Map(offersOn(catalog, grid, search).map((offer) => [offer.starts_at, offer]));
  const gapStarts = court.avoid_gaps ? offersOn(catalog, grid, { ...search, despiteGaps: true }) : [];
  const bookings = scene.bookings.filter(({ resource_id }) => resource_id === court.id);
  const [usual] = lengthsOf(catalog, court, grid.date);

  return scene.slots.map((slot): Face => {
    const status = court.statuses[grid.slots.indexOf(slot)];
    // The live status wins over the member's own list, which may lag.
    const booking =
      status === 'booked' || status === 'held' ? bookings.find((own) => overlaps(own, slot)) : undefined;
    const offer = offers.get(slot.starts_at);
    const isAsNow = offer && booking && contains(offer, booking) && contains(booking, offer);
    if (offer && !isAsNow) return offerFace(scene, offer, usual);
    if (booking && status === 'held')
      return { look: 'filled', text: 'Your hold', label: 'your hold', booking };
    if (booking)
      return {
        look: 'filled',
        text: 'Yours',
        icon: 'checkmark',
        label: 'yours',
        booking,
        disabled: Boolean(moving),
      };
    if (isTooLateToBook(slot, now, false))
      return { look: 'idle', text: 'Past', label: 'past', disabled: true };
    if (status !== 'free') return takenFace(scene, court, slot, status);
    return gapStarts.some(({ starts_at }) => starts_at === slot.starts_at)
      ? { look: 'idle', text: 'Leaves a gap', label: 'leaves a gap too short for a game', disabled: true }
      : { look: 'idle', text: 'Too short', label: 'too short for a game', disabled: true };
  });
}

/** A court's day as a member sees it: a cell for each start of a game, and one for each stretch of other time. */
export function courtCells(scene: GridScene, court: Column): CourtCell[] {
  const faces = facesOf(scene, court);
  const cells: CourtCell[] = [];
  scene.slots.forEach(({ starts_at, ends_at }, row) => {
    const [face, last] = [faces[row], cells.at(-1)];
    if (!face) return;
    if (last && !face.offer && last.label === face.label && last.booking === face.booking) {
      last.rows += 1;
      last.span.ends_at = ends_at;
    } else cells.push({ ...face, row, rows: 1, span: { starts_at, ends_at } });
  });
  for (const cell of cells) {
    const time = scene.slots[cell.row]?.time;
    cell.label = `${court.name}, ${time}, ${cell.label}`;
    if (cell.rows === 1) continue;
    const until = scene.catalog.calendar.timeOf((cell.booking ?? cell.span).ends_at);
    cell.label += `, until ${until}`;
    if (cell.look !== 'idle') cell.detail = `until ${until}`;
  }
  return cells;
}
