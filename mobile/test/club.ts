import {
  type Booking,
  type Complex,
  type CourtGrid,
  type SlotStatus,
  availabilityRoutes,
  bookingRoutes,
  calendarFromOffsets,
  catalogOf,
  slotsOn,
} from '@sports-complex/contract';
import { act } from '@testing-library/react-native';
import { fakeServer } from './fake-server';
import { COMPLEX, DESK_BOOKING } from './fixtures';

export const [PADEL_1, PADEL_2] = COMPLEX.courts;
export const TIMETABLE = catalogOf(COMPLEX, calendarFromOffsets(COMPLEX.utc_offsets));
export const BOOKING: Booking = DESK_BOOKING;
export const SLOT = { resource_id: PADEL_1.id, starts_at: BOOKING.starts_at, ends_at: BOOKING.ends_at };

export function freeGrid(date: string, revision = 1, complex: Complex = COMPLEX): CourtGrid {
  const slots = slotsOn(catalogOf(complex, TIMETABLE.calendar), 'court', date);
  const courts = complex.courts.map((court) => ({ ...court, statuses: slots.map(() => 'free' as const) }));
  return { date, revision, slots, blocks: [], courts };
}

export function club() {
  const server = fakeServer();
  const other = {
    ...SLOT,
    resource_id: PADEL_2.id,
    resource_name: 'Padel 2',
    sport: 'padel' as const,
    price_cents: 4000,
  };
  server.on(availabilityRoutes.courts, ({ query }) => freeGrid(query.date!));
  server.on(availabilityRoutes.nearby, { items: [other], next_cursor: null });
  server.on(bookingRoutes.list, { items: [], next_cursor: null });
  server.on(bookingRoutes.create, BOOKING);
  const announce = (status: SlotStatus, revision = 2) =>
    act(async () => server.push({ type: 'slot.changed', ...SLOT, status, revision }));
  return { server, announce };
}

export function gate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { opened, open: () => act(async () => open()) };
}
