import { DONE, assistantRoutes, factRoutes } from '@sports-complex/contract';
import { type Write, write } from '../core/write';
import { onePage } from '../db/paging';
import type { Feature } from '../http/feature';
import { createFact, createFacts, listFacts, removeFact, updateFact } from './facts';
import { encoderState, findFact, readAhead, startReading, stopReading } from './reading';
import { answerChat, clearThread, inTurn, listThread } from './thread';

export const assistantFeature: Feature = {
  name: 'assistant',
  socketHandlers: [answerChat],
  start: async (services) => void startReading(services),
  extend: async (scope, services) => void scope.addHook('onClose', () => stopReading(services)),
  routes(route, services) {
    const teach = <T>(change: (tx: Write) => Promise<T>): Promise<T> =>
      write(services, change).finally(() => void readAhead(services));

    route(assistantRoutes.thread, ({ actor, query }) => listThread(services.db, actor.id, query));
    route(assistantRoutes.clear, async ({ actor }) => {
      await inTurn(services, actor.id, () => write(services, (tx) => clearThread(tx, actor.id)));
      return DONE;
    });
    route(factRoutes.list, async () => onePage(await listFacts(services.db)));
    route(factRoutes.find, ({ query }) => findFact(services, query.question));
    route(factRoutes.encoder, async () => encoderState(services));
    route(factRoutes.create, ({ body }) => teach((tx) => createFact(tx, body)));
    route(factRoutes.createMany, async ({ body }) =>
      onePage(await teach((tx) => createFacts(tx, body.items))),
    );
    route(factRoutes.update, ({ params, body }) => teach((tx) => updateFact(tx, params.id, body)));
    route(factRoutes.remove, async ({ params }) => {
      await write(services, (tx) => removeFact(tx, params.id));
      return DONE;
    });
  },
};
