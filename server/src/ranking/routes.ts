import { DONE, rankingRoutes } from '@sports-complex/contract';
import { write } from '../core/write';
import { onePage } from '../db/paging';
import type { Feature } from '../http/feature';
import { addFriend, removeFriend } from './friends';
import { readProfile } from './players';
import { searchPlayers } from './search';
import { editSeason, listSeasons, openSeason } from './seasons';
import { readRanking } from './standings';

export const rankingFeature: Feature = {
  name: 'ranking',
  routes(route, services) {
    const { db } = services;
    route(rankingRoutes.table, ({ actor, query }) => readRanking(db, actor.id, query));
    route(rankingRoutes.players, ({ actor, query }) => searchPlayers(db, actor, query));
    route(rankingRoutes.profile, ({ actor, params, query }) =>
      readProfile(services, actor.id, params.id, query.season_id),
    );
    route(rankingRoutes.friends, ({ actor, query }) =>
      searchPlayers(db, actor, { ...query, q: '', friendsOnly: true }),
    );
    route(rankingRoutes.addFriend, async ({ actor, params }) => {
      await write(services, (tx) => addFriend(tx, actor.id, params.id));
      return DONE;
    });
    route(rankingRoutes.removeFriend, async ({ actor, params }) => {
      await write(services, (tx) => removeFriend(tx, actor.id, params.id));
      return DONE;
    });
    route(rankingRoutes.seasons, async () => onePage(await listSeasons(db)));
    route(rankingRoutes.openSeason, ({ body }) => write(services, (tx) => openSeason(tx, body)));
    route(rankingRoutes.editSeason, ({ params, body }) =>
      write(services, (tx) => editSeason(tx, params.id, body)),
    );
  },
};
