import type { Feature } from '../http/feature';

export const bookingsFeature: Feature = { name: 'bookings' };
