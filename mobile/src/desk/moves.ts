import {
  type Catalog,
  type DeskDay,
  MINUTE,
  type Place,
  type Resource,
  type StaffBooking,
  isSamePlace,
  judgeOrder,
  minutesIn,
  priceKeptInStaffMove,
  slotsOn,
  toInstant,
} from '@sports-complex/contract';

/** A day as the desk sees it at one moment. */
export type Scene = { catalog: Catalog; day: DeskDay; now: number };

export type PricedPlace = Place & { price_cents: number };

export function placeOf({ resource_id, starts_at, ends_at }: Place): Place {
  return { resource_id, starts_at, ends_at };
}

function minutesAfter(instant: string, minutes: number): string {
  return toInstant(Date.parse(instant) + minutes * MINUTE);
}

/** Those of these places that staff could book, or move a booking to, each with the price that it would have. */
function available({ catalog, day, now }: Scene, places: Place[], moving?: StaffBooking): PricedPlace[] {
  const occupied = [...day.bookings, ...day.blocks].filter(
    (other) => other.resource_id === places[0]?.resource_id,
  );
  return places.flatMap((place) => {
    const price_cents = moving && priceKeptInStaffMove(moving, place);
    const verdict = judgeOrder(catalog, occupied, { ...place, moving, price_cents }, { now, asStaff: true });
    return verdict.refusal ? [] : { ...place, price_cents: verdict.price_cents };
  });
}

/** Every game that could begin at a start, shortest first: whole slots, and the court's own lengths. */
export function lengthsFrom(scene: Scene, start: Place, moving?: StaffBooking): PricedPlace[] {
  const resource = scene.catalog.resources.get(start.resource_id);
  if (resource?.type !== 'court') return available(scene, [placeOf(start)], moving);
  const ends = new Set([
    ...slotsOn(scene.catalog, 'court', scene.day.date).map(({ ends_at }) => ends_at),
    ...(resource.lengths_minutes ?? []).map((minutes) => minutesAfter(start.starts_at, minutes)),
  ]);
  const places = [...ends].sort().map((ends_at) => ({ ...placeOf(start), ends_at }));
  return available(scene, places, moving);
}

/** Where on one court or kiosk a booking could go, at its present length. */
export function destinationsOn(scene: Scene, resource: Resource, booking: StaffBooking): PricedPlace[] {
  if (resource.type !== booking.resource_type) return [];
  // Only a game under way can keep a start that has passed.
  const slots = slotsOn(scene.catalog, resource.type, scene.day.date).filter(
    ({ starts_at, ends_at }) => Date.parse(ends_at) > scene.now || starts_at === booking.starts_at,
  );
  const places = slots.map(({ starts_at, ends_at }) => ({
    resource_id: resource.id,
    starts_at,
    ends_at: resource.type === 'court' ? minutesAfter(starts_at, minutesIn(booking)) : ends_at,
  }));
  return available(scene, places, booking).filter((place) => !isSamePlace(place, booking));
}
