import {
  type Booking,
  type Grid,
  type NewBooking,
  type OrderRefusal,
  type Place,
  type Quote,
  type Resource,
  SLOT_TAKEN_MESSAGE,
  isAllowed,
  isLengthening,
  judgeOrder,
  openingDateOf,
  quoteOf,
} from '@sports-complex/contract';
import { useState } from 'react';
import { isApiError, useNow } from '@/api';
import { useGrid } from '@/availability';
import { useCatalog, useMoney } from '@/complex';
import { useMe } from '@/session';
import { useSubmitBooking } from './hooks';

const TAKEN: OrderRefusal = { code: 'slot_taken', status: 409, message: SLOT_TAKEN_MESSAGE };

const WORDS = {
  court: { title: 'Confirm booking', verb: 'Book', done: 'Booked' },
  kiosk: { title: 'Confirm booking', verb: 'Reserve', done: 'Reserved' },
  move: { title: 'Move booking', verb: 'Move', done: 'Moved to' },
  extend: { title: 'Extend game', verb: 'Extend', done: 'Extended your game on' },
  shorten: { title: 'Shorten game', verb: 'Shorten', done: 'Shortened your game on' },
};

function wordsFor(resource: Resource, to: Place, from: Place | undefined): typeof WORDS.court {
  if (!from) return WORDS[resource.type];
  if (isLengthening(from, to)) return WORDS.extend;
  return isLengthening(to, from) ? WORDS.shorten : WORDS.move;
}

/** What Confirm is about to send: a new booking, or a move of `moving`. */
export type Order = {
  title: string;
  place: Place;
  resource: Resource;
  moving: Booking | undefined;
  quote: Quote;
  /** Why the place can't be had. */
  refusal: OrderRefusal | null;
  /** Any other reason for which the last try failed. */
  error: Error | null;
  /** Sent, and not known to have failed. */
  phase: 'choosing' | 'sending' | 'unanswered';
  /** Null for a place that this order could not have. */
  priceIfFree(place: Place): number | null;
  /** "Book · $48", or for a move the difference: "Move · $8 more" */
  labelFor(priceCents: number): string;
  choose(place: Place): void;
  send(place: Place, shownPriceCents: number): void;
};

type Terms = Omit<NewBooking, keyof Place | 'resource_type'>;

export function useOrder(
  linked: Place,
  linkedResource: Resource,
  moving: Booking | undefined,
  terms: Terms,
): Order {
  const catalog = useCatalog();
  const money = useMoney();
  const me = useMe();
  const now = useNow();
  const [place, setPlace] = useState(linked);
  const [sent, setSent] = useState<{ grid?: Grid; moving?: Booking }>({});
  const resource = catalog.resources.get(place.resource_id) ?? linkedResource;
  const liveGrid = useGrid(resource.type, openingDateOf(catalog, place.starts_at));
  const submit = useSubmitBooking(moving?.id, wordsFor(resource, place, sent.moving).done);

  const { error } = submit;
  const isUnanswered = isApiError(error) && error.status === 0;
  const phase = submit.isPending || submit.isSuccess ? 'sending' : isUnanswered ? 'unanswered' : 'choosing';
  // Until the reply is known, what took the slot or moved the booking may be this very order.
  const seen = phase === 'choosing' ? { grid: liveGrid.data, moving } : sent;
  const { title, verb } = wordsFor(resource, place, seen.moving);
  const judge = (wanted: Place): ReturnType<typeof judgeOrder> =>
    judgeOrder(
      catalog,
      seen.grid ?? [],
      { ...wanted, moving: seen.moving },
      { now, asStaff: me.role === 'staff' },
    );
  const lostRace = isApiError(error, 'slot_taken');
  const serverPrice = isApiError(error, 'price_changed') ? Number(error.body.price_cents) : undefined;
  const quote = quoteOf(catalog, resource, place);

  return {
    title,
    place,
    resource,
    moving: seen.moving,
    quote:
      serverPrice === undefined || serverPrice === quote.price_cents
        ? quote
        : { price_cents: serverPrice, lines: [] },
    refusal:
      lostRace && liveGrid.dataUpdatedAt <= submit.submittedAt
        ? TAKEN
        : phase === 'choosing'
          ? judge(place).refusal
          : null,
    error: lostRace ? null : error,
    phase,
    priceIfFree(wanted) {
      const verdict = judge(wanted);
      const from = seen.moving;
      const isPermitted =
        !from || isAllowed(isLengthening(from, wanted) ? 'lengthen' : 'move', from, me, now);
      return verdict.refusal || !isPermitted ? null : verdict.price_cents;
    },
    labelFor(priceCents) {
      if (!seen.moving) return `${verb} · ${money(priceCents)}`;
      const difference = priceCents - seen.moving.price_cents;
      return `${verb} · ${difference === 0 ? 'same price' : `${money(Math.abs(difference))} ${difference > 0 ? 'more' : 'less'}`}`;
    },
    choose(chosen) {
      if (phase === 'sending') return;
      submit.reset();
      setPlace(chosen);
    },
    send({ resource_id, starts_at, ends_at }, expected_price_cents) {
      setPlace({ resource_id, starts_at, ends_at });
      setSent(seen);
      submit.mutate({
        resource_id,
        starts_at,
        ends_at,
        resource_type: resource.type,
        ...terms,
        expected_price_cents,
      });
    },
  };
}
