import { type Complex, complexRoutes } from '@sports-complex/contract';
import { onePage } from '../db/paging';
import type { Feature } from '../http/feature';
import { utcOffsetsAround } from './calendar';
import { readCatalog } from './catalog';

export const complexFeature: Feature = {
  name: 'complex',
  routes(route, services) {
    async function readComplex(): Promise<Complex> {
      const catalog = await readCatalog(services);
      return { ...catalog, utc_offsets: utcOffsetsAround(catalog.time_zone, services.clock.now()) };
    }
    route(complexRoutes.read, readComplex);
    route(complexRoutes.readAsVisitor, readComplex);
    route(complexRoutes.courts, async () =>
      onePage((await readCatalog(services)).courts.filter(({ active }) => active)),
    );
    route(complexRoutes.kiosks, async () =>
      onePage((await readCatalog(services)).kiosks.filter(({ active }) => active)),
    );
  },
};
