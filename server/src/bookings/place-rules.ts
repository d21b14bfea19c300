import {
  BOOKING_DAYS_AHEAD,
  KIOSK_PERIODS,
  MAX_BOOKING_MINUTES,
  type Place,
  type ResourceType,
  SLOT_TAKEN_MESSAGE,
  formatDate,
  formatLength,
  formatTimes,
  isTooLateToBook,
  lastBookableDate,
  minutesIn,
  openSpan,
  openingDateOf,
  slotsOn,
} from '@sports-complex/contract';
import type { Catalog, Resource } from '../complex';
import { type ApiError, conflict, malformed, missing, refused } from '../core/errors';

export function slotTaken(): ApiError {
  return conflict('slot_taken', SLOT_TAKEN_MESSAGE);
}

function outsideHours(catalog: Catalog, type: ResourceType, date: string): ApiError {
  const open = openSpan(catalog, date);
  if (!open) return refused('closed', `The complex is closed on ${formatDate(date)}.`);
  const periods = KIOSK_PERIODS.map(({ name, from, to }) => `${name} (${from}–${to})`).join(' or ');
  return refused(
    'outside_hours',
    type === 'kiosk'
      ? `A kiosk is reserved for ${periods}.`
      : `Choose whole slots inside the opening hours, ${formatTimes(catalog.calendar, open)} on ${formatDate(date)}.`,
  );
}

/** The rules of time and place, whoever books. Returns the court or kiosk, or throws the refusal. */
export function checkPlace(
  catalog: Catalog,
  type: ResourceType,
  place: Place,
  now: number,
  asStaff: boolean,
): Resource {
  if (place.ends_at <= place.starts_at) throw malformed('The end must be after the start.', 'ends_at');
  const resource = catalog.resources.get(place.resource_id);
  if (resource?.type !== type) throw missing(type);
  if (!resource.active) throw refused('not_in_use', `${resource.name} is not in use at the moment.`);

  const date =
    type === 'kiosk' ? catalog.calendar.dateOf(place.starts_at) : openingDateOf(catalog, place.starts_at);
  if (!asStaff && date > lastBookableDate(catalog, now)) {
    throw refused('too_far_ahead', `Bookings open ${BOOKING_DAYS_AHEAD} days ahead.`);
  }
  const slots = slotsOn(catalog, type, date);
  const first = slots.find((slot) => slot.starts_at === place.starts_at);
  const last = slots.find((slot) => slot.ends_at === place.ends_at);
  if (!first || !last || (type === 'kiosk' && first !== last)) throw outsideHours(catalog, type, date);
  if (type === 'court' && minutesIn(place) > MAX_BOOKING_MINUTES) {
    throw refused('too_long', `A booking lasts ${formatLength(MAX_BOOKING_MINUTES)} at most.`);
  }
  if (isTooLateToBook(first, now, asStaff)) {
    throw refused('in_the_past', asStaff ? 'That slot has ended.' : 'That slot has already started.');
  }
  return resource;
}
