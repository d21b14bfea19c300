import {
  MAX_STANDING_DAYS,
  type StandingBooking,
  type StandingWeeks,
  type Topic,
  countOf,
  formatDate,
  shiftDate,
  weeksClashDetails,
} from '@sports-complex/contract';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { isApiError, useWrite } from '@/api';
import { confirm } from '@/components/ui';
import * as api from './api';
import { rememberUntil } from './until';

/** Each write here comes from a form, which shows a refusal. */
const FROM_A_FORM = { outdates: ['desk', 'bookings', 'money'] satisfies Topic[], silent: true };

export function useStandingBookings(): UseQueryResult<StandingBooking[]> {
  return useQuery({ queryKey: ['desk', 'standing'], queryFn: api.fetchAll });
}

export function useStandingBooking(id: string): UseQueryResult<StandingBooking & StandingWeeks> {
  return useQuery({ queryKey: ['desk', 'standing', id], queryFn: () => api.fetchOne(id), gcTime: 0 });
}

function askToSkip(dates: string[]): Promise<boolean> {
  return confirm({
    title: `${countOf(dates.length, 'week')} can't be booked`,
    message: `Taken, blocked or closed:\n${dates.map(formatDate).join(', ')}`,
    confirmLabel: `Skip ${dates.length === 1 ? 'it' : 'them'} and book the rest`,
    cancelLabel: 'Book nothing',
  });
}

/** Lists the weeks that clash, and skips just those if staff agree. Gives null if they don't. */
function useSkippingClashes<Order extends { skip_dates?: string[] }>(
  send: (order: Order) => Promise<StandingWeeks>,
): (order: Order) => Promise<StandingWeeks | null> {
  // It outlives a lost reply, so that the next try is the very same call.
  const skipped = useRef<string[]>(undefined);
  return async (order) => {
    for (;;) {
      try {
        const weeks = await send({ ...order, skip_dates: skipped.current });
        skipped.current = undefined;
        return weeks;
      } catch (error) {
        if (!isApiError(error) || error.code !== 'weeks_clash') throw error;
        const { dates } = weeksClashDetails.parse(error.body);
        skipped.current = (await askToSkip(dates)) ? dates : undefined;
        if (!skipped.current) return null;
      }
    }
  };
}

export function useStartStanding(): UseMutationResult<StandingWeeks | null, Error, api.StandingOrder> {
  return useWrite(useSkippingClashes(api.start), {
    ...FROM_A_FORM,
    onSuccess: (_weeks, { until }) => rememberUntil(until),
  });
}

export function useRenewStanding(): UseMutationResult<StandingWeeks | null, Error, api.Renewal> {
  return useWrite(useSkippingClashes(api.renew), FROM_A_FORM);
}

export function useEndStanding(): UseMutationResult<StandingWeeks, Error, { id: string; from: string }> {
  return useWrite(api.end, FROM_A_FORM);
}

/** Takes it off the list to renew, and cancels nothing. */
export function useLetLapse(onSuccess: () => void): UseMutationResult<unknown, Error, StandingBooking> {
  return useWrite(
    ({ id, until }: StandingBooking) => api.end({ id, from: shiftDate(until, MAX_STANDING_DAYS + 1) }),
    {
      outdates: ['desk'],
      onSuccess,
    },
  );
}
