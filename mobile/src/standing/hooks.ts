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

/** Lists the weeks that clash, and skips just those if staff agree. Null if they don't. */
async function skippingClashes<Order extends { skip_dates?: string[] }>(
  send: (order: Order) => Promise<StandingWeeks>,
  order: Order,
): Promise<StandingWeeks | null> {
  try {
    return await send(order);
  } catch (error) {
    if (!isApiError(error) || error.code !== 'weeks_clash') throw error;
    const { dates } = weeksClashDetails.parse(error.body);
    const agreed = await confirm({
      title: `${countOf(dates.length, 'week')} can't be booked`,
      message: `Taken, blocked or closed:\n${dates.map(formatDate).join(', ')}`,
      confirmLabel: `Skip ${dates.length === 1 ? 'it' : 'them'} and book the rest`,
      cancelLabel: 'Book nothing',
    });
    return agreed ? skippingClashes(send, { ...order, skip_dates: dates }) : null;
  }
}

export function useStartStanding(): UseMutationResult<StandingWeeks | null, Error, api.StandingOrder> {
  return useWrite((order: api.StandingOrder) => skippingClashes(api.start, order), {
    ...FROM_A_FORM,
    onSuccess: (_weeks, { until }) => rememberUntil(until),
  });
}

export function useRenewStanding(): UseMutationResult<StandingWeeks | null, Error, api.Renewal> {
  return useWrite((renewal: api.Renewal) => skippingClashes(api.renew, renewal), FROM_A_FORM);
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
