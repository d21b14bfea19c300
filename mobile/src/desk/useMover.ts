import { type Booking, type StaffBooking, quoteOf } from '@sports-complex/contract';
import { useEffect, useState } from 'react';
import { useCatalog } from '@/complex';
import { useMoveBooking } from './hooks';
import { type PricedPlace, placeOf } from './moves';

const UNDO_MS = 30_000;

/** `grabbedAt` is how far down its block a dragged booking is held, in pixels. */
export type Lifted = { booking: StaffBooking; grabbedAt?: number };

export type Mover = {
  /** The booking for which a new place is being chosen. */
  lifted?: Lifted;
  /** The place that a booking is on its way to. */
  landing?: PricedPlace;
  /** The move that can still be undone. */
  last?: { before: StaffBooking; after: Booking };
  isBusy: boolean;
  /** Null puts it back. */
  lift(lifted: Lifted | null): void;
  move(booking: StaffBooking, to: PricedPlace): void;
  undo(): void;
  dismiss(): void;
};

export function useMover(): Mover {
  const catalog = useCatalog();
  const change = useMoveBooking();
  const [{ lifted, landing, last }, setState] = useState<Pick<Mover, 'lifted' | 'landing' | 'last'>>({});

  useEffect(() => {
    const timer = last && setTimeout(() => setState({}), UNDO_MS);
    return () => clearTimeout(timer);
  }, [last]);

  return {
    lifted,
    landing: change.isPending ? landing : undefined,
    last,
    isBusy: change.isPending,
    lift: (lifted) => setState((state) => ({ ...state, lifted: lifted ?? undefined })),
    dismiss: () => setState({}),
    move(before, to) {
      setState({ landing: to });
      change.mutate(
        { id: before.id, ...placeOf(to), expected_price_cents: to.price_cents },
        { onSuccess: (after) => setState((state) => ({ ...state, last: { before, after } })) },
      );
    },
    undo() {
      if (!last) return;
      const { before } = last;
      setState({ last, landing: before });
      const resource = catalog.resources.get(before.resource_id);
      // Going back is priced anew, and the rates may have changed since it was booked.
      const isListPrice = resource && quoteOf(catalog, resource, before).price_cents === before.price_cents;
      change.mutate(
        { id: before.id, ...placeOf(before), price_cents: isListPrice ? undefined : before.price_cents },
        { onSuccess: () => setState({ landing: before }) },
      );
    },
  };
}
