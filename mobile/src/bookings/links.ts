import { type Place, type PlayerChanges, guestNames, idList, place } from '@sports-complex/contract';
import { router } from 'expo-router';
import { z } from 'zod';

/** A name is one line, so it never holds this. */
const BETWEEN_GUESTS = '\n';

const isSet = z
  .unknown()
  .optional()
  .transform((flag) => flag === '1');

const confirmLink = place.extend({
  move: z.string().optional(),
  player_ids: idList.catch([]),
  guests: z
    .string()
    .transform((names) => names.split(BETWEEN_GUESTS))
    .pipe(guestNames)
    .catch([]),
  /** The place was not picked from those on offer, and may have been taken long ago. */
  again: isSet,
});
export type ConfirmLink = z.output<typeof confirmLink>;

export function readConfirmLink(params: object): ConfirmLink | undefined {
  return confirmLink.safeParse(params).data;
}

export function openConfirm({ resource_id, starts_at, ends_at }: Place, move?: string): void {
  router.push({ pathname: '/book', params: { resource_id, starts_at, ends_at, ...(move && { move }) } });
}

/** Opens Confirm with a game's company filled in. */
export function openConfirmAgain(
  { resource_id, starts_at, ends_at }: Place,
  playerIds: string[],
  guests: string[] = [],
): void {
  const company = {
    ...(playerIds.length > 0 && { player_ids: playerIds.join() }),
    ...(guests.length > 0 && { guests: guests.join(BETWEEN_GUESTS) }),
  };
  router.push({ pathname: '/book', params: { resource_id, starts_at, ends_at, ...company, again: '1' } });
}

const bookingLink = z.object({
  cancel: isSet,
  pay: isSet,
  add_ids: idList.optional().catch(undefined),
  remove_ids: idList.optional().catch(undefined),
  open_spots: z
    .string()
    .regex(/^\d\d?$/)
    .transform(Number)
    .optional()
    .catch(undefined),
});

/** What a link asks a booking's page to put to the member as it opens. */
export type Errand = { cancel: boolean; pay: boolean; players: PlayerChanges | undefined };

export function readErrand(params: object): Errand {
  const { cancel, pay, ...players } = bookingLink.parse(params);
  return {
    cancel,
    pay,
    players: Object.values(players).some((change) => change !== undefined) ? players : undefined,
  };
}
