import type { Page } from '@playwright/test';
import { HOUR, type PayMethod, bookingRoutes, toInstant } from '@sports-complex/contract';
import { type Member, expect, visibleText } from './fixtures';

export const TODAY = '2027-03-10';
export const FRIDAY = '2027-03-12';

export function hourOn(court: { id: string }, date: string, time: string) {
  const start = Date.parse(`${date}T${time}:00Z`);
  return { resource_id: court.id, starts_at: toInstant(start), ends_at: toInstant(start + HOUR) };
}
type Place = ReturnType<typeof hourOn>;

export function book(member: Member, place: Place, pay_method: PayMethod = 'desk') {
  return member.call(bookingRoutes.create, { body: { ...place, resource_type: 'court', pay_method } });
}

export async function upcomingOf(member: Member) {
  return (await member.call(bookingRoutes.list, { query: { when: 'upcoming' } })).items;
}

export function confirmPath(place: Place) {
  return `/book?${new URLSearchParams(place)}`;
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export function shown(page: Page, text: string | RegExp) {
  return visibleText(page, text).first();
}

export async function expectMyBookings(page: Page) {
  await expect(page).toHaveURL(/\/bookings$/);
}
