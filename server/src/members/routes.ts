import { memberRoutes } from '@sports-complex/contract';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { listLedger } from '../payments';
import { changeCredit, issueCode } from './counter';
import { listMembers, readMember, readMemberDetail } from './directory';
import { updateMember } from './standing';

export const membersFeature: Feature = {
  name: 'members',
  routes(route, services) {
    route(memberRoutes.list, ({ query }) => listMembers(services.db, query));
    route(memberRoutes.read, ({ params }) => readMemberDetail(services.db, params.id));
    route(memberRoutes.update, ({ actor, params, body }) =>
      write(services, (tx) => updateMember(tx, actor.id, params.id, body)),
    );
    route(memberRoutes.ledger, async ({ params, query }) => {
      const { id } = await readMember(services.db, params.id);
      return listLedger(services.db, id, query);
    });
    route(memberRoutes.changeCredit, ({ actor, params, headers, body }) =>
      write(services, (tx) =>
        changeCredit(tx, {
          staffId: actor.id,
          userId: params.id,
          amountCents: body.amount_cents,
          idempotencyKey: headers['idempotency-key'],
        }),
      ),
    );
    route(memberRoutes.issueCode, ({ actor, params }) =>
      write(services, (tx) => issueCode(tx, actor.id, params.id)),
    );
  },
};
