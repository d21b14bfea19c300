import { matchRoutes } from '@sports-complex/contract';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { readPlayer } from '../ranking';
import { removeMatchPhoto } from './photos';
import { listDisputes, listMatchesOf, readMatch } from './queries';
import { recordMatch } from './record';
import { confirmMatch, disputeMatch, silenceConfirms, upholdMatch, voidMatch } from './settle';

export const matchesFeature: Feature = {
  name: 'matches',
  deadlines: [silenceConfirms],
  routes(route, services) {
    const { db } = services;
    route(matchRoutes.record, ({ actor, body }) => write(services, (tx) => recordMatch(tx, actor, body)));
    route(matchRoutes.unsettled, ({ actor, query }) =>
      listMatchesOf(db, actor.id, ['pending', 'disputed'], query),
    );
    route(matchRoutes.ofPlayer, async ({ actor, params, query }) => {
      const player = await readPlayer(db, actor.id, params.id);
      return listMatchesOf(db, player.id, ['confirmed'], query);
    });
    route(matchRoutes.read, ({ params }) => readMatch(db, params.id));
    route(matchRoutes.confirm, ({ actor, params }) =>
      write(services, (tx) => confirmMatch(tx, actor, params.id)),
    );
    route(matchRoutes.dispute, ({ actor, params }) =>
      write(services, (tx) => disputeMatch(tx, actor, params.id)),
    );
    route(matchRoutes.removePhoto, ({ actor, params }) =>
      write(services, (tx) => removeMatchPhoto(tx, actor, params.id)),
    );
    route(matchRoutes.disputes, ({ query }) => listDisputes(db, query));
    route(matchRoutes.uphold, ({ params }) => write(services, (tx) => upholdMatch(tx, params.id)));
    route(matchRoutes.void, ({ params }) => write(services, (tx) => voidMatch(tx, params.id)));
  },
};
