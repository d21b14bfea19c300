import { DONE, complexRoutes } from '@sports-complex/contract';
import { write } from '../core/write';
import { onePage } from '../db/paging';
import { consentOf } from '../desk';
import type { Feature } from '../http/feature';
import { changeDetails } from './details';
import { setPrices } from './prices';
import { addResource, changeResource } from './resources';
import { setHours, setRules } from './timetable';

export const complexAdminFeature: Feature = {
  name: 'complex-admin',
  routes(route, services) {
    route(complexRoutes.update, (call) =>
      write(services, (tx) => changeDetails(tx, consentOf(call), call.body)),
    );
    route(complexRoutes.setRules, ({ body }) => write(services, (tx) => setRules(tx, body)));
    route(complexRoutes.setPrices, async ({ body }) =>
      onePage(await write(services, (tx) => setPrices(tx, body.items))),
    );
    route(complexRoutes.setHours, async (call) =>
      onePage(await write(services, (tx) => setHours(tx, consentOf(call), call.body.items))),
    );
    route(complexRoutes.createCourt, (call) =>
      write(services, (tx) => addResource(tx, consentOf(call), 'court', call.body)),
    );
    route(complexRoutes.createKiosk, (call) =>
      write(services, (tx) => addResource(tx, consentOf(call), 'kiosk', call.body)),
    );
    route(complexRoutes.updateCourt, (call) =>
      write(services, (tx) =>
        changeResource(tx, consentOf(call), { type: 'court', ...call.params }, call.body),
      ),
    );
    route(complexRoutes.updateKiosk, (call) =>
      write(services, (tx) =>
        changeResource(tx, consentOf(call), { type: 'kiosk', ...call.params }, call.body),
      ),
    );
    for (const [type, remove] of [
      ['court', complexRoutes.removeCourt],
      ['kiosk', complexRoutes.removeKiosk],
    ] as const) {
      route(remove, async (call) => {
        await write(services, (tx) =>
          changeResource(tx, consentOf(call), { type, ...call.params }, { retired: true }),
        );
        return DONE;
      });
    }
  },
};
