import { type Booking, type NewBooking, bookingRoutes, paymentRoutes } from '@sports-complex/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';
import { call, errorMessage, invalidate, isApiError, newId, useWrite } from '@/api';
import { toast } from '@/components/ui';

/** `unpaid` says why a hold could not be paid. */
type Outcome = { booking: Booking; unpaid?: string };

async function book(body: NewBooking, key: string): Promise<Outcome> {
  const booking = await call(bookingRoutes.create, { body, headers: { 'idempotency-key': key } });
  if (booking.status !== 'held') return { booking };
  const unpaid = await call(paymentRoutes.pay, { body: { booking_id: booking.id } }).then(
    ({ message }) => message,
    errorMessage,
  );
  return { booking, unpaid };
}

/** Books, or moves `movedId`. The same order keeps its key, so a second tap or a retry gives the same booking. */
export function useSubmitBooking(movedId: string | undefined): UseMutationResult<Outcome, Error, NewBooking> {
  const [keys] = useState(() => new Map<string, string>());

  async function submit(order: NewBooking): Promise<Outcome> {
    const { resource_id, starts_at, ends_at } = order;
    const key = keys.get(JSON.stringify(order)) ?? newId();
    keys.set(JSON.stringify(order), key);
    try {
      const body = { resource_id, starts_at, ends_at };
      if (movedId) return { booking: await call(bookingRoutes.update, { params: { id: movedId }, body }) };
      const outcome = await book(order, key);
      if (outcome.booking.status !== 'cancelled') return outcome;
      // The key's booking has lapsed or been cancelled since its reply was lost.
      keys.delete(JSON.stringify(order));
      return await submit(order);
    } catch (error) {
      if (isApiError(error, 'slot_taken')) void invalidate('availability');
      throw error;
    }
  }

  return useWrite(submit, {
    outdates: ['bookings', 'me'],
    silent: true,
    onSuccess({ booking, unpaid }) {
      const made = booking.resource_type === 'court' ? 'Booked' : 'Reserved';
      if (unpaid) toast.info(unpaid);
      else toast.success(`${movedId ? 'Moved to' : made} ${booking.resource_name}`);
      if (Platform.OS !== 'web') void notificationAsync(NotificationFeedbackType.Success);
      router.dismissTo('/bookings');
    },
  });
}
