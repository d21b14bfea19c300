import {
  type Booking,
  type CourtGrid,
  type SlotStatus,
  availabilityRoutes,
  bookingRoutes,
  calendarFromOffsets,
  slotsOn,
} from '@sports-complex/contract';
import { act } from '@testing-library/react-native';
import { fakeServer } from './fake-server';
import { COMPLEX, ME, NOW } from './fixtures';

export const [PADEL_1, PADEL_2] = COMPLEX.courts;
export const TIMETABLE = { calendar: calendarFromOffsets(COMPLEX.utc_offsets), hours: COMPLEX.hours };
export const SLOT = {
  resource_id: PADEL_1.id,
  starts_at: '2027-03-10T18:00:00.000Z',
  ends_at: '2027-03-10T19:00:00.000Z',
};
export const BOOKING: Booking = {
  ...SLOT,
  id: '00000000-0000-4000-8000-0000000000b1',
  user_id: ME.id,
  opponent_id: null,
  resource_type: 'court',
  resource_name: 'Padel 1',
  sport: 'padel',
  guests: [],
  status: 'confirmed',
  cancel_reason: null,
  pay_method: 'desk',
  payment_status: 'none',
  price_cents: 4000,
  hold_expires_at: null,
  match_id: null,
  created_at: NOW,
};

export function freeGrid(date: string, revision = 1): CourtGrid {
  const slots = slotsOn(TIMETABLE, 'court', date);
  const courts = COMPLEX.courts.map((court) => ({ ...court, statuses: slots.map(() => 'free' as const) }));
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
