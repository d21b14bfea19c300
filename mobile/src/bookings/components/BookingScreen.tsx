import type { Booking } from '@sports-complex/contract';
import { type ReactElement, useEffect, useRef } from 'react';
import { QueryState, Screen } from '@/components/ui';
import { useBooking } from '../hooks';
import { useCancelPrompt } from '../useCancelPrompt';
import { BookingCard } from './BookingCard';

function CancelOnArrival({ booking }: { booking: Booking }): null {
  const askToCancel = useRef(useCancelPrompt(booking));
  useEffect(() => void askToCancel.current(), []);
  return null;
}

export function BookingScreen({ id, cancel }: { id: string; cancel: boolean }): ReactElement {
  const query = useBooking(id);
  return (
    <Screen title="Booking" backTo="/bookings" onRefresh={query.refetch}>
      <QueryState query={query}>
        {(booking) => (
          <>
            <BookingCard booking={booking} />
            {cancel && booking.status !== 'cancelled' && <CancelOnArrival booking={booking} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
