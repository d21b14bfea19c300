import { statusRoutes, toInstant } from '@sports-complex/contract';
import { readCatalog } from '../complex';
import { ApiError } from '../core/errors';
import { perServer } from '../core/services';
import type { Feature } from '../http/feature';
import { findFault } from './health';
import { listRegions } from './regions';
import { correctTimesFromNode } from './stale-zone';
import { serveUpkeep } from './upkeep';

const regionsOf = perServer(listRegions);

export const statusFeature: Feature = {
  name: 'status',
  start: correctTimesFromNode,
  routes(route, services) {
    route(statusRoutes.health, async () => {
      const fault = await findFault(services);
      if (fault) throw new ApiError(503, 'not_ready', fault);
      return { status: 'ok' as const };
    });
    serveUpkeep(route, services);
    route(statusRoutes.regions, () => regionsOf(services));
    route(statusRoutes.read, async () => {
      const { isSetUp, name } = await readCatalog(services);
      return {
        now: toInstant(services.clock.now()),
        complex_name: isSetUp ? name : null,
        sends_email: services.mailer !== null,
        stand_in: services.standIn,
      };
    });
  },
};
