import { memberImportRoutes, memberRoutes } from '@sports-complex/contract';
import { listBookings } from '../bookings';
import { readCatalog } from '../complex';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { issueCode } from './desk-codes';
import { listMembers, readMember, readMemberDetail } from './directory';
import { addMember, updateMember } from './edit';
import { exportMembers } from './export';
import { importMembers } from './import';
import { mergeMember } from './merge';
import { suspendMembers } from './standing';

export const membersFeature: Feature = {
  name: 'members',
  routes(route, services) {
    const { db, clock } = services;
    route(memberRoutes.list, ({ query }) => listMembers(db, query));
    route(memberRoutes.read, ({ params }) => readMemberDetail(db, params.id));
    route(memberRoutes.bookings, async ({ params, query }) =>
      listBookings(services, (await readMember(db, params.id)).id, query),
    );
    route(memberRoutes.add, ({ body }) => write(services, (tx) => addMember(tx, body)));
    route(memberRoutes.update, ({ actor, params, body }) =>
      write(services, (tx) => updateMember(tx, actor.id, params.id, body)),
    );
    route(memberRoutes.suspend, async ({ actor, body }) => ({
      suspended: await write(services, (tx) => suspendMembers(tx, actor.id, body.user_ids)),
    }));
    route(memberRoutes.merge, ({ actor, params, body }) =>
      write(services, (tx) => mergeMember(tx, actor.id, { from: params.id, into: body.into_id })),
    );
    route(memberRoutes.issueCode, ({ actor, params }) =>
      write(services, (tx) => issueCode(tx, actor.id, params.id)),
    );
    route(memberImportRoutes.import, ({ actor, query, file }) =>
      importMembers(services, actor.id, { bytes: file, preview: query.preview === 'true' }),
    );
    route(memberImportRoutes.export, async () =>
      exportMembers(db, (await readCatalog(services)).calendar, clock.now()),
    );
  },
};
