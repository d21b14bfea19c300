import {
  DEFAULT_RULES,
  MINUTE,
  catalogOf,
  judgeOrder,
  offersOn,
  openSpan,
  overlaps,
  quoteOf,
  slotsOn,
  toInstant,
  weekdayOf,
} from '@sports-complex/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openComplex } from '../../test/complex';
import { useServer } from '../../test/server';
import { calendarOf, readCatalog } from '../complex';

const server = useServer();

/** Each day's night holds a clock change, but for the first. Lord Howe's is of half an hour. */
const DAYS = [
  ['America/Sao_Paulo', '2027-03-12'],
  ['America/New_York', '2027-03-13'],
  ['America/New_York', '2027-03-14'],
  ['Europe/Lisbon', '2027-10-30'],
  ['Europe/Lisbon', '2027-10-31'],
  ['Australia/Lord_Howe', '2027-04-03'],
];
const LENGTHS = [30, 45, 60, 75, 90, 120, 150, 180];
const WEEK = [0, 1, 2, 3, 4, 5, 6];

const clock = (minutes) => toInstant(minutes * MINUTE).slice(11, 16);
const steps = (step, min, max) =>
  fc.integer({ min: min / step, max: max / step }).map((count) => count * step);
const nightTime = steps(5, 19 * 60, 29 * 60).map(clock);

const scenarios = (longestDay) =>
  fc.record({
    day: fc.constantFrom(...DAYS),
    currency: fc.constantFrom('USD', 'JPY'),
    opens: steps(15, 21 * 60, 25 * 60),
    openMinutes: steps(15, 180, longestDay),
    slot_minutes: fc.constantFrom(30, 45, 60, 90),
    court: fc.record({
      lengths_minutes: fc.option(fc.shuffledSubarray(LENGTHS, { minLength: 1, maxLength: 3 })),
      avoid_gaps: fc.boolean(),
      price_per_hour_cents: fc.integer({ min: 0, max: 900_000 }),
    }),
    rows: fc.array(
      fc.record({
        weekdays: fc.oneof(fc.constant(WEEK), fc.subarray(WEEK, { minLength: 1 })),
        from: nightTime,
        to: nightTime,
        price_per_hour_cents: fc.integer({ min: 0, max: 900_000 }),
      }),
      { maxLength: 4 },
    ),
    // In minutes from opening, and so not always on the slots.
    taken: fc.array(
      fc.record({ from: steps(15, 0, longestDay), minutes: steps(15, 15, 120), isBlock: fc.boolean() }),
      {
        maxLength: 3,
      },
    ),
    now: fc.oneof(fc.constant(-600), fc.integer({ min: -10, max: 120 })),
  });

function weekOf({ opens, openMinutes }, slot_minutes) {
  return WEEK.map((weekday) => ({
    weekday,
    opens: clock(opens),
    closes: clock(opens + openMinutes),
    slot_minutes,
  }));
}

function spanAt(open, from, minutes) {
  const start = Date.parse(open.starts_at) + from * MINUTE;
  return { starts_at: toInstant(start), ends_at: toInstant(start + minutes * MINUTE) };
}

/** The rules said again the slow way, with nothing shared but the calendar and the slots. */
function expectedOffers(catalog, date, taken, now) {
  const [court] = catalog.courts;
  const open = openSpan(catalog, date);
  const slots = slotsOn(catalog, 'court', date);
  const { slot_minutes } = catalog.hours[0];
  const lengths = court.lengths_minutes ?? [1, 2, 3, 4].map((n) => n * slot_minutes).filter((n) => n <= 120);
  const rest = { starts_at: slots.at(-1).ends_at, ends_at: open.ends_at };
  const cells = rest.starts_at < rest.ends_at ? [...slots, rest] : slots;
  const isFree = (cell) => !taken.some((span) => overlaps(span, cell));
  const freeRun = (run) =>
    run.slice(
      0,
      [...run, null].findIndex((cell) => !cell || !isFree(cell)),
    );
  const holdsGame = (run) =>
    run.reduce((sum, cell) => sum + Date.parse(cell.ends_at) - Date.parse(cell.starts_at), 0) >=
    Math.min(...lengths) * MINUTE;

  function leavesGap(game) {
    const before = freeRun(cells.filter((cell) => cell.ends_at <= game.starts_at).reverse());
    const after = freeRun(cells.filter((cell) => cell.starts_at >= game.ends_at));
    if (before.length === 0 || after.every((cell) => cell === rest)) return false;
    return !((Date.parse(before.at(-1).starts_at) <= now || holdsGame(before)) && holdsGame(after));
  }

  function priceOf(game) {
    let total = 0;
    for (let minute = Date.parse(game.starts_at); minute < Date.parse(game.ends_at); minute += MINUTE) {
      const time = catalog.calendar.timeOf(minute);
      const rows = catalog.prices
        .filter(({ weekdays }) => weekdays.includes(weekdayOf(date)))
        .filter(({ from, to }) => (from < to ? from <= time && time < to : !(to <= time && time < from)));
      total += (rows.at(-1) ?? court).price_per_hour_cents;
    }
    const unit = catalog.currency === 'JPY' ? 100 : 1;
    return Math.round(total / 60 / unit) * unit;
  }

  return slots
    .flatMap((slot) => lengths.map((minutes) => spanAt(slot, 0, minutes)))
    .filter((game) => Date.parse(game.starts_at) > now && game.ends_at <= open.ends_at)
    .filter((game) => cells.filter((cell) => overlaps(cell, game)).every(isFree))
    .filter((game) => !(court.avoid_gaps && leavesGap(game)))
    .map((game) => ({ ...game, price_cents: priceOf(game) }));
}

const listed = (offers) =>
  offers.map((offer) => `${offer.starts_at} ${offer.ends_at} ${offer.price_cents}`).sort();

/** Orders of every length, on and off the slots, from before opening until closing. */
function everyOrder(open, { openMinutes }, step) {
  const starts = Array.from(
    { length: Math.ceil((openMinutes + 60) / step) + 1 },
    (_, index) => (index - 1) * step,
  );
  return starts.flatMap((from) => LENGTHS.map((minutes) => spanAt(open, from, minutes)));
}

test('offers, quotes and verdicts agree with the rules, and with each other', () => {
  let offerCount = 0;
  const holds = fc.property(scenarios(12 * 60), (scenario) => {
    const [time_zone, date] = scenario.day;
    const court = { ...scenario.court, id: 'court', name: 'Padel', sport: 'padel', active: true };
    const complex = {
      currency: scenario.currency,
      rules: DEFAULT_RULES,
      hours: weekOf(scenario, scenario.slot_minutes),
      prices: scenario.rows.map((row) => ({ ...row, court_ids: [court.id] })),
      courts: [court],
      kiosks: [],
    };
    const catalog = catalogOf(complex, calendarOf(time_zone));
    const open = openSpan(catalog, date);
    const now = Date.parse(open.starts_at) + scenario.now * MINUTE;
    const taken = scenario.taken.map(({ from, minutes }) => ({
      id: 'other',
      resource_id: court.id,
      ...spanAt(open, from, minutes),
    }));
    const expected = listed(expectedOffers(catalog, date, taken, now));
    offerCount += expected.length;

    const offers = offersOn(catalog, taken, { date, now, minutes: 'all' });
    expect(listed(offers)).toEqual(expected);
    const accepted = everyOrder(open, scenario, 15)
      .map((order) => ({
        ...order,
        ...judgeOrder(catalog, taken, { ...order, resource_id: court.id }, { now }),
      }))
      .filter(({ refusal }) => !refusal);
    expect(listed(accepted)).toEqual(expected);
    const itemised = offers.map((offer) => ({
      ...offer,
      price_cents: quoteOf(catalog, court, offer).lines.reduce((sum, line) => sum + line.amount_cents, 0),
    }));
    expect(listed(itemised)).toEqual(expected);
  });
  fc.assert(holds, { numRuns: 250 });
  expect(offerCount).toBeGreaterThan(250);
});

test('every offer can be booked at its price, and nothing else can', { timeout: 120_000 }, async () => {
  const holds = fc.asyncProperty(scenarios(6 * 60), async (scenario) => {
    const [zone, date] = scenario.day;
    await server.wipe();
    server.clock.set(Date.parse(date) - 2 * 24 * 60 * MINUTE, { frozen: true });
    const { staff, padel1: court } = await openComplex(server, { zone });
    const ana = await server.addUser('Ana');
    await staff.patch('/admin/complex', { currency: scenario.currency });
    await staff.put('/admin/prices', {
      items: scenario.rows.map((row) => ({ ...row, court_ids: [court.id] })),
    });
    await staff.patch(`/admin/courts/${court.id}`, scenario.court);
    const order = (span, extra) => ({
      ...span,
      resource_type: 'court',
      resource_id: court.id,
      pay_method: 'desk',
      ...extra,
    });

    // What is taken was booked under shorter slots.
    await staff.put('/admin/hours', { items: weekOf(scenario, 15) });
    const open = openSpan(await readCatalog(server.services), date);
    const taken = [];
    for (const { from, minutes, isBlock } of scenario.taken) {
      const span = spanAt(open, from, minutes);
      const { status } = await (isBlock
        ? staff.post('/admin/blocks', { ...span, resource_ids: [court.id], reason: 'Repairs' })
        : staff.post('/bookings', order(span)));
      if (status === 200) taken.push(span);
    }
    await staff.put('/admin/hours', { items: weekOf(scenario, scenario.slot_minutes) });
    const now = Date.parse(open.starts_at) + scenario.now * MINUTE;
    await server.setClock(now);

    const expected = expectedOffers(await readCatalog(server.services), date, taken, now);
    const booked = [];
    for (const span of everyOrder(open, scenario, scenario.slot_minutes)) {
      const offer = expected.find(
        ({ starts_at, ends_at }) => starts_at === span.starts_at && ends_at === span.ends_at,
      );
      const { status, body } = await ana.post(
        '/bookings',
        order(span, { expected_price_cents: offer?.price_cents }),
      );
      expect([200, 409, 422]).toContain(status);
      if (status === 200) booked.push((await staff.post(`/bookings/${body.id}/cancel`)).body);
    }
    expect(listed(booked)).toEqual(listed(expected));
    const pages = await Promise.all(
      LENGTHS.map((minutes) => ana.get(`/offers?date=${date}&sport=padel&minutes=${minutes}`)),
    );
    const offers = pages
      .flatMap(({ body }) => body.items)
      .filter(({ resource_id }) => resource_id === court.id);
    expect(listed(offers)).toEqual(listed(expected));
  });
  await fc.assert(holds, { numRuns: 10 });
});
