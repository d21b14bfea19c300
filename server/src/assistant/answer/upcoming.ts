import type { Booking } from '@sports-complex/contract';
import { listBookings } from '../../bookings';
import type { Services } from '../../core/services';

const MAX_BOOKINGS = 20;

export async function upcomingBookings(services: Services, userId: string): Promise<Booking[]> {
  return (await listBookings(services, userId, { when: 'upcoming', limit: MAX_BOOKINGS })).items;
}
