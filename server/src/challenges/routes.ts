import { challengeRoutes } from '@sports-complex/contract';
import { defineThrottle } from '../core/throttle';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { acceptChallenge, declineChallenge, withdrawChallenge } from './answer';
import { challengesExpire } from './deadlines';
import { listOpenChallenges, readChallenge } from './queries';
import { sendChallenge } from './send';

const limitSending = defineThrottle({
  times: 30,
  perSeconds: 3600,
  storedAs: 'challenges',
  message: 'You have sent many challenges in the last hour. Try again later.',
});

export const challengesFeature: Feature = {
  name: 'challenges',
  deadlines: [challengesExpire],
  routes(route, services) {
    const { db, clock } = services;
    route(challengeRoutes.send, async ({ actor, body }) => {
      await limitSending(services, actor.id);
      return write(services, (tx) => sendChallenge(tx, actor, body));
    });
    route(challengeRoutes.open, ({ actor, query }) => listOpenChallenges(db, actor.id, query, clock.now()));
    route(challengeRoutes.read, ({ actor, params }) => readChallenge(db, actor.id, params.id, clock.now()));
    route(challengeRoutes.accept, ({ actor, params }) => acceptChallenge(services, actor, params.id));
    route(challengeRoutes.decline, ({ actor, params }) =>
      write(services, (tx) => declineChallenge(tx, actor, params.id)),
    );
    route(challengeRoutes.withdraw, ({ actor, params }) =>
      write(services, (tx) => withdrawChallenge(tx, actor, params.id)),
    );
  },
};
