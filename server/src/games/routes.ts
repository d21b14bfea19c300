import { type Booking, type PlayerChanges, gameRoutes } from '@sports-complex/contract';
import { changePlayers, readBooking, recentPartners, shownTo } from '../bookings';
import type { Actor } from '../core/services';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { joinGame, readGameToJoin } from './join';
import { listOpenGames } from './open-games';

export const gamesFeature: Feature = {
  name: 'games',
  routes(route, services) {
    function change(actor: Actor, id: string, changes: PlayerChanges): Promise<Booking> {
      return write(services, async (tx) =>
        shownTo(actor, await changePlayers(tx, actor, await readBooking(tx.db, actor, id, tx.now), changes)),
      );
    }

    route(gameRoutes.open, ({ query }) => listOpenGames(services, query));
    route(gameRoutes.read, ({ actor, params, query }) =>
      readGameToJoin(services, actor, { ...params, ...query }),
    );
    route(gameRoutes.join, ({ actor, params, body }) =>
      write(services, async (tx) =>
        shownTo(actor, await joinGame(tx, actor, { ...params, code: body.invite_code })),
      ),
    );
    route(gameRoutes.addPlayer, ({ actor, params, body }) =>
      change(actor, params.id, { add_ids: [body.user_id] }),
    );
    route(gameRoutes.removePlayer, ({ actor, params }) =>
      change(actor, params.id, { remove_ids: [params.user_id] }),
    );
    route(gameRoutes.partners, async ({ actor, query }) => ({
      items: await recentPartners(services, actor.id, query.also),
      next_cursor: null,
    }));
  },
};
