import { formatChoices, openingDateOf, periodsOn } from '@sports-complex/contract';
import { findFreePlaces } from '../../../availability';
import { whyNotBookable } from '../../../bookings';
import type { Ability, Answer, Context, Desk } from '../../ability';
import { findFitting, understoodOf } from '../../answer/finding';
import { occasionOf } from '../../details/bookings';
import { sportOf } from '../../details/places';
import { datesAfter, orderOf, settled } from '../../details/times';
import { inFocus, lastRequest } from '../../dialogue/memory';
import { type RequestOf, request } from '../../request';
import { type Clause, names, says, valuesOf } from '../../understand';
import { deskCard, offerCard, screenCard } from '../../wording/cards';
import { money, sentences, whenPhrase } from '../../wording/phrases';

type KioskSearch = RequestOf<'find_kiosk'>;

const kiosksOf = ({ catalog }: Context): Context['catalog']['kiosks'] =>
  catalog.kiosks.filter(({ active }) => active);

/** For "a barbecue after": the first period of which at least half is left when the game ends. */
function afterTheGame(clause: Clause, context: Context): Pick<KioskSearch, 'dates' | 'time'> | null {
  const { catalog } = context;
  const game =
    says(clause, 'afterwards') && !says(clause, 'week_on', 'next_day') && occasionOf(clause, context);
  if (!game) return null;
  const date = openingDateOf(catalog, game.starts_at);
  const period = periodsOn(catalog, date).find(
    ({ starts_at, ends_at }) => Date.parse(starts_at) + Date.parse(ends_at) >= 2 * Date.parse(game.ends_at),
  );
  return {
    dates: [date],
    time: { kind: 'at', from: period?.time ?? catalog.calendar.timeOf(game.ends_at), to: null },
  };
}

function kiosksNamed(clause: Clause, context: Context): string[] | null {
  if (names(clause, 'kiosk')) return valuesOf(clause, 'kiosk').flat();
  const bySize = kiosksOf(context).sort((a, b) => a.capacity - b.capacity);
  const size = (says(clause, 'big') ? bySize.at(-1) : bySize[0])?.capacity;
  return says(clause, 'big', 'small')
    ? bySize.filter(({ capacity }) => capacity === size).map(({ id }) => id)
    : null;
}

export function wordKiosks(context: Context, ids: string[] | null, size: number | null = null): string {
  const each = (cents: number): string | false =>
    (size ?? 0) > 1 && `(${money(context, cents / size!)} each for ${size})`;
  const kiosks = kiosksOf(context).filter(({ id }) => !ids?.length || ids.includes(id));
  const lines = kiosks.map(
    ({ name, capacity, price_cents }) =>
      `${sentences(`${name} holds ${capacity} and costs ${money(context, price_cents)}`, each(price_cents))}.`,
  );
  return sentences(...lines);
}

export const wordPeriods = ({ catalog }: Context): string =>
  `A kiosk is reserved for ${formatChoices(catalog.rules.kiosk_periods.map(({ name, from, to }) => `${name} (${from}–${to})`))}, one per day.`;

async function offer(
  desk: Desk,
  search: KioskSearch,
  resources: Context['catalog']['kiosks'],
): Promise<Answer> {
  const { services, actor } = desk;
  const order = search.dates.length === 0 && search.order === 'spread' ? 'soonest' : search.order;
  const { offers, fits, why } = await findFitting(
    desk,
    { ...search, order, resources, type: 'kiosk' },
    (dates) =>
      findFreePlaces(services, { type: 'kiosk', dates, resource_ids: resources.map(({ id }) => id) }),
  );
  const refusals = await Promise.all(offers.map((one) => whyNotBookable(services, actor, one)));
  const open = offers.filter((_, index) => !refusals[index]);
  const subject = sentences('A kiosk', search.size && `for ${search.size}`);
  return {
    text: sentences(
      fits && `${subject} is free ${whenPhrase(desk, search) || 'soon'}.`,
      why,
      open.length > 0 &&
        wordKiosks(
          desk,
          open.map(({ resource_id }) => resource_id),
        ),
      refusals.find(Boolean),
    ),
    verdict: fits && open.length > 0,
    cards: open.map((one) => offerCard(desk, one)),
    prompts: ['Saturday evening', 'Sunday lunch', 'What are the kiosk times?'],
    understood: understoodOf(search),
    focus: { booking_ids: [], dates: search.dates, occasion: fits ? open[0] : undefined },
  };
}

export const findKiosk: Ability<'find_kiosk'> = {
  purpose: 'Find free barbecue kiosks, or give their sizes and periods.',
  thread: 'kiosk',
  isTask: true,
  follows: (clause) => !names(clause, 'sport', 'court'),

  read(clause, reading) {
    const { memory, about } = reading;
    const isChange = !names(clause, 'day') || !says(clause, 'kiosk') || says(clause, 'carries_on', 'refers');
    const before = reading.before ?? (isChange ? lastRequest(memory, 'find_kiosk', 5) : undefined);
    const game = afterTheGame(clause, reading);
    const spoken = !before || says(clause, 'that_day') ? inFocus(memory, 'dates') : undefined;
    const dates = game?.dates ?? datesAfter(clause, spoken ?? before?.dates ?? []);
    const group = valuesOf(clause, 'people').reduce((sum, count) => sum + count, 0);
    const keepsKiosk = !says(clause, 'other', 'cheapest') && !clause.words.includes('kiosks');
    const search = request('find_kiosk', {
      about: names(clause, 'day') ? 'search' : about,
      dates,
      time: settled(clause.when.time, reading, dates, '17:00') ?? game?.time ?? before?.time,
      size: group || (valuesOf(clause, 'number').at(-1) ?? before?.size),
      resource_ids: kiosksNamed(clause, reading) ?? (keepsKiosk ? before?.resource_ids : null),
      order: orderOf(clause) ?? 'spread',
    });
    return says(clause, 'court_too')
      ? [search, request('find_court', { dates, sport: sportOf(clause) })]
      : search;
  },

  answer(desk, search) {
    const kiosks = kiosksOf(desk);
    if (kiosks.length === 0)
      return { text: 'There are no barbecue kiosks to reserve at the moment.', verdict: false };
    const bigEnough = kiosks.filter(({ capacity }) => capacity >= (search.size ?? 0));
    if (bigEnough.length === 0) {
      const largest = Math.max(...kiosks.map(({ capacity }) => capacity));
      const text = `No kiosk is big enough for ${search.size}: the largest holds ${largest} people. The desk may find a way.`;
      return { text, cards: [deskCard(desk)] };
    }
    const named = bigEnough.filter(({ id }) => search.resource_ids?.includes(id));
    const meant = named.length > 0 ? named : bigEnough;
    if (search.about === 'search') return offer(desk, search, meant);
    const ids = [...meant.map(({ id }) => id), ...(search.resource_ids ?? [])];
    return {
      text: sentences(wordKiosks(desk, ids), wordPeriods(desk)),
      verdict: search.size && search.resource_ids ? named.length > 0 : undefined,
      cards: [screenCard('kiosks')],
      prompts: ['Saturday evening', 'Sunday lunch'],
    };
  },
};
