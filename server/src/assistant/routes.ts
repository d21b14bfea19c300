import { DONE, assistantRoutes } from '@sports-complex/contract';
import { write } from '../core/write';
import { onePage } from '../db/paging';
import type { Feature } from '../http/feature';
import { warmUp } from './built-in';
import { createFact, listFacts, listUnanswered, removeFact, takeQuestion, updateFact } from './facts';
import { answerChat, clearThread, inTurn, listThread } from './thread';

export const assistantFeature: Feature = {
  name: 'assistant',
  socketHandlers: [answerChat],
  extend: async () => warmUp(),
  routes(route, services) {
    route(assistantRoutes.thread, ({ actor, query }) => listThread(services.db, actor.id, query));
    route(assistantRoutes.clear, async ({ actor }) => {
      await inTurn(services, actor.id, () => write(services, (tx) => clearThread(tx, actor.id)));
      return DONE;
    });
    route(assistantRoutes.facts, async () => onePage(await listFacts(services.db)));
    route(assistantRoutes.createFact, ({ body }) => write(services, (tx) => createFact(tx, body)));
    route(assistantRoutes.updateFact, ({ params, body }) =>
      write(services, (tx) => updateFact(tx, params.id, body)),
    );
    route(assistantRoutes.removeFact, async ({ params }) => {
      await write(services, (tx) => removeFact(tx, params.id));
      return DONE;
    });
    route(assistantRoutes.unanswered, ({ query }) => listUnanswered(services.db, query));
    route(assistantRoutes.dismissQuestion, async ({ params }) => {
      await write(services, (tx) => takeQuestion(tx, params.id));
      return DONE;
    });
  },
};
