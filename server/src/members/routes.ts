import { memberRoutes } from '@sports-complex/contract';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { issueCode } from './counter';
import { listMembers, readMemberDetail } from './directory';
import { updateMember } from './standing';

export const membersFeature: Feature = {
  name: 'members',
  routes(route, services) {
    route(memberRoutes.list, ({ query }) => listMembers(services.db, query));
    route(memberRoutes.read, ({ params }) => readMemberDetail(services.db, params.id));
    route(memberRoutes.update, ({ actor, params, body }) =>
      write(services, (tx) => updateMember(tx, actor.id, params.id, body)),
    );
    route(memberRoutes.issueCode, ({ actor, params }) =>
      write(services, (tx) => issueCode(tx, actor.id, params.id)),
    );
  },
};
