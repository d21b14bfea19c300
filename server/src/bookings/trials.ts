import type { NewBooking, Place, PlayerChanges } from '@sports-complex/contract';
import { ApiError } from '../core/errors';
import type { Actor, Services } from '../core/services';
import { judgeMove } from './move';
import { type Order, decide, surveyFor } from './order';
import { judgePlayerChanges } from './players';
import { readBooking } from './queries';
import { tryOut } from './scene';

/** The rule that booking this place would break, or null. That the place is taken is not a rule. */
export function whyNotBookable(
  services: Services,
  actor: Actor,
  { resource_id, starts_at, ends_at, player_ids }: Place & Pick<NewBooking, 'player_ids'>,
): Promise<string | null> {
  return tryOut(services, async ({ db, now, catalog }) => {
    const resource_type = catalog.resources.get(resource_id)?.type ?? 'court';
    const order: Order = {
      actor,
      booking: { resource_id, starts_at, ends_at, player_ids, resource_type, pay_method: 'desk', guests: [] },
    };
    try {
      decide(order, { catalog, now, ...(await surveyFor(db, [order], now)) });
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'slot_taken') throw error;
    }
  });
}

/** The message with which this move or lengthening would be refused, or null. */
export function whyNotMovable(
  services: Services,
  actor: Actor,
  id: string,
  { resource_id, starts_at, ends_at }: Place,
): Promise<string | null> {
  return tryOut(services, async (scene) =>
    judgeMove(scene, actor, await readBooking(scene.db, actor, id, scene.now), {
      resource_id,
      starts_at,
      ends_at,
    }),
  );
}

/** The message with which this change of players would be refused, or null. */
export function whyPlayersCannotChange(
  services: Services,
  actor: Actor,
  id: string,
  changes: PlayerChanges,
): Promise<string | null> {
  return tryOut(services, async (scene) =>
    judgePlayerChanges(scene, actor, await readBooking(scene.db, actor, id, scene.now), changes),
  );
}
