/** The complex that evaluation conversations take place in. Dates and times are on its wall clock. */
export const evalComplex = {
  name: 'Arena Sol',
  time_zone: 'America/Sao_Paulo',
  currency: 'USD',
  /** Wednesday 10 March 2027, 09:00. */
  now: '2027-03-10T12:00:00.000Z',
  /** Closed on Mondays. */
  hours: [
    { weekday: 0, opens: '08:00', closes: '20:00', slot_minutes: 60 },
    { weekday: 2, opens: '08:00', closes: '23:00', slot_minutes: 60 },
    { weekday: 3, opens: '08:00', closes: '23:00', slot_minutes: 60 },
    { weekday: 4, opens: '08:00', closes: '23:00', slot_minutes: 60 },
    { weekday: 5, opens: '08:00', closes: '23:00', slot_minutes: 60 },
    { weekday: 6, opens: '08:00', closes: '22:00', slot_minutes: 60 },
  ],
  /** There is no volleyball court. */
  courts: [
    { name: 'Padel 1', sport: 'padel', price_per_hour_cents: 4000 },
    { name: 'Padel 2', sport: 'padel', price_per_hour_cents: 4000 },
    { name: 'Padel 3', sport: 'padel', price_per_hour_cents: 4800 },
    { name: 'Beach 1', sport: 'beach_tennis', price_per_hour_cents: 2500 },
    { name: 'Beach 2', sport: 'beach_tennis', price_per_hour_cents: 2500 },
    { name: 'Tennis 1', sport: 'tennis', price_per_hour_cents: 3200 },
    { name: 'Tennis 2', sport: 'tennis', price_per_hour_cents: 3200 },
  ],
  kiosks: [
    { name: 'Garden Kiosk', capacity: 12, price_cents: 5500 },
    { name: 'Lakeside Kiosk', capacity: 30, price_cents: 9000 },
  ],
  /** Holds `taken`. No reply may name this member. */
  otherMember: 'Quirino Valadares',
  /** Holds the other places in events. */
  entrant: 'Ines Tavares',
  /** Each span is booked throughout. Friday evening has no padel left. */
  taken: [
    { resource: 'Padel 1', date: '2027-03-12', from: '17:00', to: '23:00' },
    { resource: 'Padel 2', date: '2027-03-12', from: '17:00', to: '23:00' },
    { resource: 'Padel 3', date: '2027-03-12', from: '17:00', to: '23:00' },
    { resource: 'Padel 2', date: '2027-03-11', from: '18:00', to: '20:00' },
    { resource: 'Lakeside Kiosk', date: '2027-03-14', from: '11:00', to: '16:00' },
  ],
  /** Who can be asking. Their bookings are confirmed and paid at the desk; none of them is ranked. */
  players: {
    regular: {
      name: 'Ana Souza',
      credit_cents: 6500,
      bookings: [
        // Under 12 hours away, so too late to cancel or move.
        { key: 'tonight', resource: 'Tennis 1', date: '2027-03-10', from: '19:00', to: '20:00' },
        { key: 'saturday', resource: 'Padel 1', date: '2027-03-13', from: '10:00', to: '11:00' },
      ],
    },
    newcomer: { name: 'Bruno Lima', credit_cents: 0, bookings: [] },
    at_limit: {
      name: 'Carla Dias',
      credit_cents: 0,
      bookings: [
        { key: 'tuesday', resource: 'Beach 2', date: '2027-03-16', from: '08:00', to: '09:00' },
        { key: 'wednesday', resource: 'Beach 2', date: '2027-03-17', from: '08:00', to: '09:00' },
        { key: 'thursday', resource: 'Beach 2', date: '2027-03-18', from: '08:00', to: '09:00' },
      ],
    },
  },
  /** Registration closes as each event starts. `places_taken` are confirmed, by members who aren't asking. */
  events: [
    {
      title: 'Autumn Padel Open',
      type: 'tournament',
      sport: 'padel',
      format: 'pair',
      date: '2027-03-20',
      from: '09:00',
      to: '18:00',
      capacity: 16,
      places_taken: 0,
      fee_cents: 6000,
      description: 'Group stage in the morning and knockouts after lunch, with trophies for the finalists.',
      rules: 'Best of three sets with a golden point at deuce. A pair that is 15 minutes late forfeits.',
    },
    {
      title: 'Beach Tennis Clinic',
      type: 'clinic',
      sport: 'beach_tennis',
      format: 'single',
      date: '2027-03-14',
      from: '09:00',
      to: '11:00',
      capacity: 1,
      places_taken: 1,
      fee_cents: 2000,
      description: 'Serve and smash drills for beginners.',
      rules: 'Play barefoot or in sand socks. Ages 14 and up.',
    },
    {
      title: 'Sunset Social',
      type: 'event',
      sport: null,
      format: 'single',
      date: '2027-03-19',
      from: '18:00',
      to: '22:00',
      capacity: 40,
      places_taken: 1,
      fee_cents: 0,
      description: 'Live music and food trucks on the lawn.',
      rules: 'No glass bottles on the lawn.',
    },
  ],
  /** Nothing is said about a pool, a sauna, a gym, a physiotherapist, childcare or restringing. */
  facts: [
    { topic: 'Parking', text: 'Parking is free in the lot behind the north gate.' },
    { topic: 'Racket rental', text: 'Rackets can be rented at reception for $7. A can of balls is $9.' },
    {
      topic: 'Showers and lockers',
      text: 'The changing rooms have hot showers. Bring a padlock for the lockers.',
    },
    { topic: 'Address', text: 'We are at 120 Palm Avenue, next to the Riverside bus stop.' },
    { topic: 'Café', text: 'The café serves sandwiches, juice and beer until 21:30.' },
    { topic: 'Lessons', text: 'Private coaching costs $70 an hour and is arranged at reception.' },
    { topic: 'Rain', text: 'Padel courts are covered. If rain stops play elsewhere, you get a voucher.' },
    { topic: 'Pets', text: 'Dogs are welcome on a leash, outside the courts.' },
    { topic: 'Wi-Fi', text: 'The network is ArenaGuest and needs no password.' },
    { topic: 'Dress code', text: 'Wear non-marking shoes on the tennis and padel courts.' },
    { topic: 'Contact', text: 'Call or message the desk on 555-0142.' },
    { topic: 'Lost and found', text: 'Found items are kept at reception for 30 days.' },
  ],
} as const;
