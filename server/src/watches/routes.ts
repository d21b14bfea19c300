import { DONE, watchRoutes } from '@sports-complex/contract';
import { write } from '../core/write';
import { onePage } from '../db/paging';
import type { Feature } from '../http/feature';
import { addWatch, listWatches, removeWatch, watchesEnd } from './watches';

export const watchesFeature: Feature = {
  name: 'watches',
  deadlines: [watchesEnd],
  routes(route, services) {
    route(watchRoutes.create, ({ actor, body }) => write(services, (tx) => addWatch(tx, actor.id, body)));
    route(watchRoutes.list, async ({ actor }) =>
      onePage(await listWatches(services.db, actor.id, services.clock.now())),
    );
    route(watchRoutes.remove, async ({ actor, params }) => {
      await write(services, (tx) => removeWatch(tx, actor.id, params.id));
      return DONE;
    });
  },
};
