import {
  BOOKING_DAYS_AHEAD,
  CANCEL_NOTICE_HOURS,
  type Fact,
  HOLD_MINUTES,
  KIOSK_PERIODS,
  MAX_BOOKING_MINUTES,
  MAX_GUESTS,
  MAX_UPCOMING_COURT_BOOKINGS,
  SPORT_NAMES,
  WEEKDAY_NAMES,
  countOf,
  formatDate,
  formatLength,
  formatMoney,
  weekdayOf,
} from '@sports-complex/contract';
import type { BookingRule, RequestOf } from '../request';
import { screenCard } from './cards';
import { type Voice, type Wording, bullets, listOf, sentences, sportName, sportsOnOffer } from './phrases';
import { missingSport, wordNoSuchCourt } from './searches';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export function wordHours({ catalog }: Voice, dates: string[]): Wording {
  const hoursOn = (weekday: number): string => {
    const day = catalog.hours.find((hours) => hours.weekday === weekday);
    return day ? `open ${day.opens}–${day.closes}` : 'closed';
  };
  const prompts = ['Find a court', 'Prices'];
  if (catalog.hours.length === 0)
    return { text: 'No opening hours are set yet. Please ask at the front desk.' };
  if (dates.length > 0 && dates.length < 4) {
    const days = dates.map(
      (date) =>
        `On ${WEEKDAY_NAMES[weekdayOf(date)]} ${formatDate(date).slice(4)} we're ${hoursOn(weekdayOf(date))}.`,
    );
    return { text: sentences(...days), prompts };
  }
  const runs: { days: string[]; hours: string }[] = [];
  for (const weekday of MONDAY_FIRST) {
    if (runs.at(-1)?.hours !== hoursOn(weekday)) runs.push({ days: [], hours: hoursOn(weekday) });
    runs.at(-1)?.days.push(WEEKDAY_NAMES[weekday] ?? '');
  }
  if (runs.length === 1) return { text: `We're ${hoursOn(0)} every day.`, prompts };
  const lines = runs.map(
    ({ days, hours }) => `${days.length > 2 ? `${days[0]} to ${days.at(-1)}` : listOf(days)}: ${hours}`,
  );
  return { text: `Opening hours:${bullets(lines)}`, prompts };
}

export function wordPrices(
  voice: Voice,
  { sport, type, resource_ids, minutes, people }: RequestOf<'prices'>,
): Wording {
  const { catalog } = voice;
  const money = (cents: number): string => formatMoney(Math.round(cents), catalog.currency);
  const slot = Math.min(...catalog.hours.map(({ slot_minutes }) => slot_minutes), MAX_BOOKING_MINUTES);
  const paidMinutes = minutes ? Math.ceil(minutes / slot) * slot : 60;
  const share = (cents: number): string =>
    people && people > 1 ? `, or ${money(cents / people)} each for ${people}` : '';
  const isAsked = (resource: { id: string; active: boolean; type: string }): boolean =>
    resource.active &&
    (type ?? resource.type) === resource.type &&
    (!resource_ids?.length || resource_ids.includes(resource.id));
  const courts = catalog.courts.filter((court) => isAsked(court) && (sport ?? court.sport) === court.sport);
  if (sport && courts.length === 0) return wordNoSuchCourt(voice, missingSport(sportName(sport)));
  const courtLines = [...new Set(courts.map((court) => court.sport))].flatMap((each) => {
    const ofSport = courts.filter((court) => court.sport === each);
    const rates = [...new Set(ofSport.map((court) => court.price_per_hour_cents))].sort((a, b) => a - b);
    return rates.map((rate) => {
      const names = ofSport.filter((court) => court.price_per_hour_cents === rate).map(({ name }) => name);
      const cents = (rate * paidMinutes) / 60;
      const length = `${formatLength(paidMinutes)}${minutes === paidMinutes ? '' : ' (courts go by whole slots)'}`;
      const total = (paidMinutes === 60 ? '' : `, so ${money(cents)} for ${length}`) + share(cents);
      return `${SPORT_NAMES[each]}${rates.length > 1 || resource_ids ? ` (${listOf(names)})` : ''}: ${money(rate)} an hour per court${total}`;
    });
  });
  const kioskLines = catalog.kiosks
    .filter(isAsked)
    .map(
      (kiosk) =>
        `${kiosk.name}, for up to ${kiosk.capacity}: ${money(kiosk.price_cents)} a period${share(kiosk.price_cents)}`,
    );
  const lines = [...courtLines, ...kioskLines];
  if (lines.length === 0)
    return { text: 'There is nothing of that kind to book at the moment, so I have no price for it.' };
  return {
    text:
      lines.length === 1
        ? `${lines.join()}. The price is the same at any hour.`
        : `Prices, the same at any hour:${bullets(lines)}`,
    prompts: [type === 'kiosk' ? 'Reserve a kiosk' : 'Find a court', 'How do I pay?'],
  };
}

export function wordCourtList(voice: Voice, { sport, unknown_sport }: RequestOf<'courts'>): Wording {
  const { catalog } = voice;
  const sports = sportsOnOffer(catalog);
  if (unknown_sport) return wordNoSuchCourt(voice, missingSport(unknown_sport));
  if (sport && !sports.includes(sport)) return wordNoSuchCourt(voice, missingSport(sportName(sport)));
  const lines = (sport ? [sport] : sports).map((each) => {
    const names = catalog.courts
      .filter((court) => court.active && court.sport === each)
      .map(({ name }) => name);
    return `${countOf(names.length, each === 'other' ? 'other court' : `${sportName(each)} court`)}: ${listOf(names)}`;
  });
  const kiosks = catalog.kiosks.filter(({ active }) => active).length;
  if (!sport && kiosks > 0) lines.push(countOf(kiosks, 'barbecue kiosk'));
  return {
    text:
      lines.length > 0
        ? `${catalog.name} has:${bullets(lines)}`
        : `${catalog.name} has no courts to book yet.`,
    cards: [screenCard('courts')],
    prompts: ['Find a court', 'Prices'],
  };
}

export const CANCEL_POLICY: Wording = {
  text: `You can cancel or move a booking free of charge until ${CANCEL_NOTICE_HOURS} hours before it starts, and anything you paid is refunded to your account credit. After that it can't be cancelled in the app, so ask the desk.`,
  cards: [screenCard('bookings')],
  prompts: ['Cancel a booking', 'My bookings'],
};

export function wordBookingRules({ catalog }: Voice, asked: BookingRule[]): Wording {
  const slots = [...new Set(catalog.hours.map(({ slot_minutes }) => slot_minutes))].map(formatLength);
  const periods = KIOSK_PERIODS.map(({ name, from, to }) => `${name} (${from}–${to})`);
  const rules: Record<BookingRule, string> = {
    limits: `You can book up to ${BOOKING_DAYS_AHEAD} days ahead, and have at most ${MAX_UPCOMING_COURT_BOOKINGS} upcoming court bookings.`,
    length: sentences(
      slots.length > 0 && `A slot is ${slots.join(' or ')}.`,
      `A booking lasts up to ${formatLength(MAX_BOOKING_MINUTES)}.`,
    ),
    guests: `You can name up to ${MAX_GUESTS} guests when you book. They need no account, and the price stays the same.`,
    holds: `Paying in the app holds the slot for ${HOLD_MINUTES} minutes.`,
    cancelling: `Cancelling is free until ${CANCEL_NOTICE_HOURS} hours before.`,
    kiosks: `Kiosks go by period, ${periods.join(' or ')}, one per day.`,
  };
  return {
    text:
      asked.length > 0
        ? sentences(...asked.map((rule) => rules[rule]))
        : `The booking rules:${bullets(Object.values(rules))}`,
    prompts: ['Find a court', 'How do refunds work?'],
  };
}

export function wordPayment({ catalog }: Voice, creditCents: number, unpaidCents: number): Wording {
  const unpaid =
    unpaidCents > 0 ? `, and ${formatMoney(unpaidCents, catalog.currency)} to pay for upcoming bookings` : '';
  return {
    text: `You have ${formatMoney(creditCents, catalog.currency)} of credit${unpaid}. Pay for a booking at the desk, or in the app from your credit. To top up, pay the desk and staff add it to your account.`,
    cards: [screenCard('credit')],
  };
}

/** The topic leads in, unless the text says it anyway. */
const quote = ({ topic, text }: Fact): string =>
  text.toLowerCase().includes(topic.toLowerCase()) ? text : `${topic}: ${text}`;

export function wordFacts(intent: 'facility' | 'more_on' | 'needs_staff', facts: Fact[]): Wording {
  const leads = {
    facility:
      facts.length === 0 &&
      "I don't know that one, sorry. Please ask at the front desk; I've noted the question for staff.",
    more_on: "This is all I have on that. If it doesn't say, please ask at the front desk.",
    needs_staff: "Staff don't read this chat, sorry, so please take that to the front desk.",
  };
  return { text: [leads[intent], ...facts.map(quote)].filter(Boolean).join('\n\n') };
}
