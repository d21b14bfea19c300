import { complexRoutes } from '@sports-complex/contract';
import { onePage } from '../db/paging';
import type { Feature } from '../http/feature';
import { utcOffsetsAround } from './calendar';
import { readCatalog } from './catalog';

export const complexFeature: Feature = {
  name: 'complex',
  routes(route, services) {
    route(complexRoutes.read, async () => {
      const catalog = await readCatalog(services);
      return {
        ...catalog,
        hours: [...catalog.hours],
        utc_offsets: utcOffsetsAround(catalog.time_zone, services.clock.now()),
      };
    });
    route(complexRoutes.courts, async () =>
      onePage((await readCatalog(services)).courts.filter(({ active }) => active)),
    );
    route(complexRoutes.kiosks, async () =>
      onePage((await readCatalog(services)).kiosks.filter(({ active }) => active)),
    );
  },
};
