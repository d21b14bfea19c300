import { type Match, matchRoutes } from '@sports-complex/contract';
import type { Actor } from '../core/services';
import { type Write, write } from '../core/write';
import type { Feature } from '../http/feature';
import { readPlayer } from '../ranking';
import { removeMatchPhoto } from './photos';
import { type StoredMatch, readMatch } from './queries';
import { recordMatch } from './record';
import { confirmMatch, disputeMatch, silenceConfirms, upholdMatch, voidMatch, withdrawMatch } from './settle';
import { listDisputes, listMatches, matchViewOf } from './view';

export const matchesFeature: Feature = {
  name: 'matches',
  deadlines: [silenceConfirms],
  routes(route, services) {
    const { db } = services;
    const shownTo = async (actor: Actor, match: StoredMatch): Promise<Match> =>
      (await matchViewOf(services, actor))(match);
    const change = async (actor: Actor, work: (tx: Write) => Promise<StoredMatch>): Promise<Match> =>
      shownTo(actor, await write(services, work));

    route(matchRoutes.record, ({ actor, body }) => change(actor, (tx) => recordMatch(tx, actor, body)));
    route(matchRoutes.unsettled, ({ actor, query }) =>
      listMatches(services, actor, { ...query, player_ids: [actor.id], statuses: ['pending', 'disputed'] }),
    );
    route(matchRoutes.ofPlayer, async ({ actor, params, query }) => {
      const { id } = await readPlayer(db, actor.id, params.id);
      return listMatches(services, actor, { ...query, player_ids: [id], statuses: ['confirmed'] });
    });
    route(matchRoutes.read, async ({ actor, params }) => shownTo(actor, await readMatch(db, params.id)));
    route(matchRoutes.confirm, ({ actor, params }) =>
      change(actor, (tx) => confirmMatch(tx, actor, params.id)),
    );
    route(matchRoutes.dispute, ({ actor, params, body }) =>
      change(actor, (tx) => disputeMatch(tx, actor, params.id, body.reason)),
    );
    route(matchRoutes.withdraw, ({ actor, params }) =>
      change(actor, (tx) => withdrawMatch(tx, actor, params.id)),
    );
    route(matchRoutes.removePhoto, ({ actor, params }) =>
      change(actor, (tx) => removeMatchPhoto(tx, actor, params.id)),
    );
    route(matchRoutes.disputes, ({ actor, query }) => listDisputes(services, actor, query));
    route(matchRoutes.uphold, ({ actor, params }) =>
      change(actor, (tx) => upholdMatch(tx, actor, params.id)),
    );
    route(matchRoutes.void, ({ actor, params }) => change(actor, (tx) => voidMatch(tx, actor, params.id)));
  },
};
