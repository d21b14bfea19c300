import {
  type CourtGrid,
  type NewWatch,
  type Slot,
  contains,
  minutesIn,
  priceOf,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useNow } from '@/api';
import { SlotGrid, freeLengths, placeAt, sharesSlot } from '@/availability';
import { openConfirm, useUpcomingBookings } from '@/bookings';
import { Sheet, Text } from '@/components/ui';
import { useMoney } from '@/complex';
import { useIsStaff } from '@/session';
import { WatchChoice, useWatches } from '@/watches';
import { playerCell } from '../player-cell';

type Column = CourtGrid['courts'][number];

type Props = { grid: CourtGrid; columns: Column[]; slots: Slot[]; movedId?: string };

export function PlayerGrid({ grid, columns, slots, movedId }: Props): ReactElement {
  const now = useNow();
  const asStaff = useIsStaff();
  const money = useMoney();
  const upcoming = useUpcomingBookings();
  const watches = useWatches();
  const [wanted, setWanted] = useState<NewWatch>();
  const close = (): void => setWanted(undefined);

  function factsAt(court: Column, slot: Slot): Parameters<typeof playerCell>[2] {
    return {
      status: court.statuses[grid.slots.indexOf(slot)],
      price: money(priceOf(court, slot)),
      own: upcoming?.find((booking) => sharesSlot(booking, placeAt(court.id, slot))),
      watching: watches.some((watch) => watch.sport === court.sport && contains(watch, slot)),
      now,
      asStaff,
    };
  }

  /** A moved booking keeps its length where that is free. */
  function book(court: Column, slot: Slot): void {
    const place = placeAt(court.id, slot);
    const moving = upcoming?.find(({ id }) => id === movedId);
    const sameLength =
      moving &&
      freeLengths(grid, place, { now, asStaff, moving }).find(
        (free) => minutesIn(free) === minutesIn(moving),
      );
    openConfirm(sameLength ?? place, movedId);
  }

  function open(court: Column, slot: Slot): void {
    const { status, own } = factsAt(court, slot);
    if (status === 'free' || (own && own.id === movedId)) book(court, slot);
    else if (own) router.push(`/bookings/${own.id}`);
    else setWanted({ sport: court.sport, starts_at: slot.starts_at, ends_at: slot.ends_at });
  }

  return (
    <>
      <SlotGrid
        label="Courts by time"
        columns={columns}
        slots={slots}
        captionOf={(court) => `${money(court.price_per_hour_cents)} / h`}
        cellAt={(court, slot) => playerCell(grid, placeAt(court.id, slot), factsAt(court, slot))}
        onPress={open}
        footer={
          <Text variant="small" tone="muted" className="px-5 py-3">
            Tap a booked slot to hear if it frees up
          </Text>
        }
      />
      <Sheet open={wanted !== undefined} title="Watch this time" onClose={close}>
        {wanted && <WatchChoice wanted={wanted} onDone={close} />}
      </Sheet>
    </>
  );
}
