import type { Complex, Court, DeskBooking, Kiosk, User } from '@sports-complex/contract';

export const NOW = '2027-03-10T09:00:00.000Z';

export const ME: User = {
  id: '00000000-0000-4000-8000-0000000000a1',
  name: 'Ana Lima',
  email: 'ana@example.com',
  photo_url: null,
  role: 'player',
  push_token: null,
  credit_cents: 10_000,
  has_password: true,
  muted_kinds: [],
  suspended: false,
  deletion_requested: false,
  created_at: '2027-01-01T00:00:00.000Z',
};

const padel = (number: number): Court => ({
  id: `00000000-0000-4000-8000-0000000000c${number}`,
  name: `Padel ${number}`,
  sport: 'padel',
  price_per_hour_cents: 4000,
  active: true,
});

export const COMPLEX: Complex & { courts: [Court, Court]; kiosks: [Kiosk] } = {
  name: 'Arena Sol',
  time_zone: 'UTC',
  currency: 'USD',
  utc_offsets: [{ from: '2020-01-01T00:00:00.000Z', minutes: 0 }],
  hours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    opens: '08:00',
    closes: '22:00',
    slot_minutes: 60,
  })),
  courts: [padel(1), padel(2)],
  kiosks: [
    {
      id: '00000000-0000-4000-8000-0000000000d1',
      name: 'Kiosk 1',
      capacity: 12,
      price_cents: 5000,
      active: true,
    },
  ],
};

export const DESK_BOOKING: DeskBooking = {
  id: '00000000-0000-4000-8000-0000000000b1',
  user_id: ME.id,
  player_name: 'Bruno Costa',
  opponent_id: null,
  resource_id: COMPLEX.courts[0].id,
  resource_type: 'court',
  resource_name: COMPLEX.courts[0].name,
  sport: 'padel',
  starts_at: '2027-03-10T18:00:00.000Z',
  ends_at: '2027-03-10T19:00:00.000Z',
  guests: [],
  status: 'confirmed',
  cancel_reason: null,
  pay_method: 'desk',
  payment_status: 'none',
  price_cents: 4000,
  hold_expires_at: null,
  match_id: null,
  no_show: false,
  created_at: NOW,
};
