/** The club that the reception conversations take place in. Dates and times are on its wall clock. */
export const receptionClub = {
  name: 'Vale Verde',
  address: '48 Orchard Road, Vila Nova',
  phone: '555-0188',
  time_zone: 'America/Sao_Paulo',
  currency: 'USD',
  /** Wednesday 12 May 2027, 10:00. */
  now: '2027-05-12T13:00:00.000Z',
  /** Open every day: 07:00–23:00 on weekdays and 08:00–21:00 at weekends. */
  hours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    opens: weekday % 6 ? '07:00' : '08:00',
    closes: weekday % 6 ? '23:00' : '21:00',
    slot_minutes: 30,
  })),
  rules: {
    days_ahead: 21,
    max_upcoming: 5,
    cancel_notice_hours: 24,
    undo_minutes: 15,
    kiosk_periods: [
      { name: 'lunch', from: '12:00', to: '16:00' },
      { name: 'evening', from: '18:00', to: '22:00' },
    ],
  },
  /** The first length is the usual one. There is no volleyball court. */
  courts: [
    {
      name: 'Padel 1',
      sport: 'padel',
      price_per_hour_cents: 2800,
      lengths_minutes: [90, 60, 120],
      covered: false,
    },
    {
      name: 'Padel 2',
      sport: 'padel',
      price_per_hour_cents: 2800,
      lengths_minutes: [90, 60, 120],
      covered: false,
    },
    {
      name: 'Padel 3',
      sport: 'padel',
      price_per_hour_cents: 2800,
      lengths_minutes: [90, 60, 120],
      covered: true,
    },
    {
      name: 'Padel 4',
      sport: 'padel',
      price_per_hour_cents: 2800,
      lengths_minutes: [90, 60, 120],
      covered: true,
    },
    {
      name: 'Sand 1',
      sport: 'beach_tennis',
      price_per_hour_cents: 2000,
      lengths_minutes: [60, 120],
      covered: false,
    },
    {
      name: 'Sand 2',
      sport: 'beach_tennis',
      price_per_hour_cents: 2000,
      lengths_minutes: [60, 120],
      covered: false,
    },
    {
      name: 'Tennis 1',
      sport: 'tennis',
      price_per_hour_cents: 3000,
      lengths_minutes: [60, 90, 120],
      covered: false,
    },
    {
      name: 'Tennis 2',
      sport: 'tennis',
      price_per_hour_cents: 3000,
      lengths_minutes: [60, 90, 120],
      covered: false,
    },
  ],
  /** So 90 minutes of padel cost $42, and $60 at the peak. */
  prices: [
    {
      sport: 'padel',
      weekdays: [1, 2, 3, 4, 5],
      from: '17:00',
      to: '23:00',
      price_per_hour_cents: 4000,
      label: 'Peak',
    },
  ],
  kiosks: [
    { name: 'Fig Tree Kiosk', capacity: 10, price_cents: 4500 },
    { name: 'Terrace Kiosk', capacity: 25, price_cents: 8000 },
  ],
  blocks: [
    { resources: ['Sand 1', 'Sand 2'], date: '2027-05-12', from: '07:00', to: '16:00', reason: 'Rain' },
    { resources: 'all', date: '2027-05-27', from: '07:00', to: '23:00', reason: 'Corpus Christi holiday' },
  ],
  /** Who can be asking. The newcomer has no credit, friends, bookings, results or events. */
  askers: {
    regular: {
      name: 'Helena Prado',
      credit_cents: 8000,
      friends: [
        'Marcos Vieira',
        'Julia Campos',
        'Tiago Rocha',
        'Rafael Nunes',
        'Rafael Borges',
        'Sofia Klein',
      ],
    },
    newcomer: { name: 'Davi Moreira', credit_cents: 0, friends: [] },
  },
  /** Members whom neither asker has played with. */
  strangers: ['Otto Brandt', 'Leila Haddad', 'Nuno Falcao', 'Wanda Ruiz'],
  /** The first of `players` owns the booking. Each is confirmed; `paid` means in full, in cash, by its owner. */
  bookings: [
    // Helena's usual game: Tuesdays at 19:00, with the same three.
    {
      key: 'usual_3',
      resource: 'Padel 2',
      date: '2027-04-27',
      from: '19:00',
      to: '20:30',
      paid: true,
      players: ['Helena Prado', 'Marcos Vieira', 'Julia Campos', 'Tiago Rocha'],
    },
    {
      key: 'usual_2',
      resource: 'Padel 2',
      date: '2027-05-04',
      from: '19:00',
      to: '20:30',
      paid: true,
      players: ['Helena Prado', 'Marcos Vieira', 'Julia Campos', 'Tiago Rocha'],
    },
    // Neither of the next two has a result yet.
    {
      key: 'yesterday',
      resource: 'Padel 2',
      date: '2027-05-11',
      from: '19:00',
      to: '20:30',
      paid: true,
      players: ['Helena Prado', 'Marcos Vieira', 'Julia Campos', 'Tiago Rocha'],
    },
    {
      key: 'last_sunday',
      resource: 'Tennis 1',
      date: '2027-05-09',
      from: '09:00',
      to: '10:00',
      paid: true,
      players: ['Helena Prado', 'Sofia Klein'],
    },
    // $30, unpaid. Under 24 hours away, so too late to cancel or move; it can still be lengthened.
    {
      key: 'tonight',
      resource: 'Tennis 1',
      date: '2027-05-12',
      from: '19:00',
      to: '20:00',
      paid: false,
      players: ['Helena Prado', 'Sofia Klein'],
    },
    // $42, unpaid, so a share is $10.50. Free to cancel or move until Friday 14 May, 16:00.
    {
      key: 'saturday',
      resource: 'Padel 1',
      date: '2027-05-15',
      from: '16:00',
      to: '17:30',
      paid: false,
      players: ['Helena Prado', 'Marcos Vieira', 'Julia Campos', 'Tiago Rocha'],
    },
    // $20, paid. Free to cancel or move until Sunday 16 May, 18:00.
    {
      key: 'monday',
      resource: 'Sand 1',
      date: '2027-05-17',
      from: '18:00',
      to: '19:00',
      paid: true,
      players: ['Helena Prado', 'Julia Campos'],
    },
    // Tiago's: Helena can leave it or pay her $15 share, but not cancel or move it.
    {
      key: 'tiagos',
      resource: 'Tennis 2',
      date: '2027-05-20',
      from: '07:00',
      to: '08:00',
      paid: false,
      players: ['Tiago Rocha', 'Helena Prado'],
    },
    // Open games, which any member sees and can join.
    {
      key: 'open_tonight',
      resource: 'Padel 3',
      date: '2027-05-12',
      from: '20:30',
      to: '22:00',
      paid: false,
      open_spots: 1,
      open_note: 'Intermediate',
      players: ['Otto Brandt', 'Leila Haddad', 'Nuno Falcao'],
    },
    {
      key: 'open_sunday',
      resource: 'Sand 2',
      date: '2027-05-16',
      from: '10:00',
      to: '11:00',
      paid: false,
      open_spots: 2,
      open_note: 'Beginners welcome',
      players: ['Leila Haddad', 'Nuno Falcao'],
    },
    // Wanda's bookings are private. They leave no padel on Thursday evening.
    {
      key: 'taken_1',
      resource: 'Padel 1',
      date: '2027-05-13',
      from: '17:00',
      to: '23:00',
      paid: false,
      players: ['Wanda Ruiz'],
    },
    {
      key: 'taken_2',
      resource: 'Padel 2',
      date: '2027-05-13',
      from: '17:00',
      to: '23:00',
      paid: false,
      players: ['Wanda Ruiz'],
    },
    {
      key: 'taken_3',
      resource: 'Padel 3',
      date: '2027-05-13',
      from: '17:00',
      to: '23:00',
      paid: false,
      players: ['Wanda Ruiz'],
    },
    {
      key: 'taken_4',
      resource: 'Padel 4',
      date: '2027-05-13',
      from: '17:00',
      to: '23:00',
      paid: false,
      players: ['Wanda Ruiz'],
    },
  ],
  /**
   * The only results, both confirmed. In padel Julia Campos is first (2 wins) and Tiago Rocha last (2 losses);
   * Helena and Marcos have each won one and lost one. No other sport has a ranking.
   */
  matches: [
    {
      booking: 'usual_3',
      winners: ['Helena Prado', 'Julia Campos'],
      losers: ['Marcos Vieira', 'Tiago Rocha'],
      sets: [
        [6, 2],
        [6, 4],
      ],
    },
    {
      booking: 'usual_2',
      winners: ['Marcos Vieira', 'Julia Campos'],
      losers: ['Helena Prado', 'Tiago Rocha'],
      sets: [
        [7, 5],
        [6, 3],
      ],
    },
  ],
  /**
   * Each entry of `registered` is confirmed and unpaid. So Helena owes $97: $30 for tonight, $42 for Saturday
   * and $25 for the clinic.
   */
  events: [
    {
      title: 'Volley and Smash Clinic',
      type: 'clinic',
      sport: 'padel',
      format: 'single',
      date: '2027-05-23',
      from: '09:00',
      to: '11:00',
      closes_on: '2027-05-22',
      closes_at: '12:00',
      capacity: 2,
      fee_cents: 2500,
      registered: [['Helena Prado'], ['Otto Brandt']],
      description: 'Two hours of net play with the head coach. Rackets are lent to those who have none.',
      rules: 'Ages 16 and up. Arrive 15 minutes early.',
    },
    {
      title: 'Friday Mixer',
      type: 'event',
      sport: null,
      format: 'single',
      date: '2027-05-28',
      from: '19:00',
      to: '22:00',
      closes_on: '2027-05-28',
      closes_at: '17:00',
      capacity: 40,
      fee_cents: 0,
      registered: [['Marcos Vieira']],
      description: 'Short games with changing partners, then pizza and a DJ.',
      rules: 'Each member may bring one guest.',
    },
    {
      title: 'Winter Padel Cup',
      type: 'tournament',
      sport: 'padel',
      format: 'pair',
      date: '2027-05-29',
      from: '09:00',
      to: '18:00',
      closes_on: '2027-05-25',
      closes_at: '20:00',
      capacity: 16,
      fee_cents: 7000,
      registered: [['Otto Brandt', 'Leila Haddad']],
      description:
        'Groups in the morning and knockouts after lunch. The winners get a month of free off-peak games.',
      rules: 'Matches are one set, with a golden point at deuce. A pair that is 10 minutes late forfeits.',
    },
  ],
  /** Nothing else is written down: nothing on a pool, a sauna, childcare, gift cards, invoices or filming. */
  facts: [
    { topic: 'Parking', text: 'The car park on Orchard Road is free for three hours.' },
    { topic: 'Racket hire', text: 'Rackets cost $6 to hire at reception. A tube of balls is $8.' },
    {
      topic: 'Restringing',
      text: 'Leave your racket at reception and it is restrung within two days, for $18.',
    },
    { topic: 'Changing rooms', text: 'There are hot showers and lockers. Towels cost $2.' },
    { topic: 'Bar', text: 'The bar serves toasties, açaí and cold beer until 22:00.' },
    { topic: 'Gym', text: 'The small gym above reception is free for members.' },
    { topic: 'Lessons', text: 'Private lessons cost $55 an hour and are arranged with the desk.' },
    {
      topic: 'Rain',
      text: 'If we close a court for rain, its bookings are cancelled and refunded as credit.',
    },
    { topic: 'Dogs', text: 'Dogs are welcome on the terrace, on a lead.' },
    { topic: 'Children', text: 'Under-14s may play when an adult is with them.' },
    { topic: 'Ways to pay', text: 'The desk takes cash, cards and bank transfers.' },
    {
      topic: 'Barbecues',
      text: 'Bring your own food and drink. Charcoal is $5 a bag, and music stops at 22:00.',
    },
    { topic: 'Lost property', text: 'Whatever is found stays at reception for a month.' },
    { topic: 'Christmas', text: 'We are closed on 25 December.' },
  ],
} as const;
