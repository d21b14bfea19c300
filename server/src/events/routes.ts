import { DONE, eventRoutes, registrationRoutes } from '@sports-complex/contract';
import type { Services } from '../core/services';
import { defineThrottle } from '../core/throttle';
import { write } from '../core/write';
import { consentOf } from '../desk';
import type { Feature } from '../http/feature';
import type { Router } from '../http/router';
import { addToAlbum, listAlbum, removeFromAlbum } from './album';
import { listEvents, readEvent } from './listing';
import { createEvent, removeEvent, updateEvent } from './organising';
import { acceptInvite, declineInvite, invitePartner, invitesClose } from './partners';
import { invitesLapse } from './places';
import { listEntries, requireEntry, requireOwnEntry } from './records';
import { cancelRegistration, register } from './registering';
import { addRegistrant, removeRegistrant } from './registrants';
import { eventReminders } from './reminders';

/** Each invite can send an e-mail. */
const throttleInvites = defineThrottle({
  times: 30,
  perSeconds: 3600,
  storedAs: 'invites',
  message: 'You have sent a lot of invites. Try again in an hour.',
});

function serveEvents(route: Router, services: Services): void {
  route(eventRoutes.list, ({ actor, query }) => listEvents(services, actor.id, query));
  route(eventRoutes.read, ({ actor, params }) => readEvent(services, actor.id, params.id));
  route(eventRoutes.create, async ({ actor, body }) => {
    const id = await write(services, (tx) => createEvent(tx, body));
    return readEvent(services, actor.id, id);
  });
  route(eventRoutes.update, async ({ actor, params, query, body }) => {
    await write(services, (tx) => updateEvent(tx, consentOf({ actor, query }), params.id, body));
    return readEvent(services, actor.id, params.id);
  });
  route(eventRoutes.remove, async ({ actor, params }) => {
    await write(services, (tx) => removeEvent(tx, actor, params.id));
    return DONE;
  });
  route(eventRoutes.photos, ({ params, query }) => listAlbum(services.db, params.id, query));
  route(eventRoutes.addPhoto, ({ actor, params, body }) =>
    write(services, (tx) => addToAlbum(tx, actor, params.id, body.url)),
  );
  route(eventRoutes.removePhoto, async ({ actor, params }) => {
    await write(services, (tx) => removeFromAlbum(tx, actor, params.id));
    return DONE;
  });
}

function serveRegistrations(route: Router, services: Services): void {
  route(registrationRoutes.create, async ({ actor, params, body }) => {
    if (body.partner_id) await throttleInvites(services, actor.id);
    return write(services, (tx) =>
      register(tx, {
        actor,
        eventId: params.id,
        partnerId: body.partner_id,
        shownFee: body.expected_fee_cents,
      }),
    );
  });
  route(registrationRoutes.read, ({ actor, params }) =>
    actor.role === 'staff'
      ? requireEntry(services.db, params.id)
      : requireOwnEntry(services.db, actor.id, params.id),
  );
  route(registrationRoutes.invite, async ({ actor, params, body }) => {
    await throttleInvites(services, actor.id);
    return write(services, (tx) => invitePartner(tx, actor, params.id, body.partner_id));
  });
  route(registrationRoutes.accept, ({ actor, params, body }) =>
    write(services, (tx) => acceptInvite(tx, actor, params.id, body.expected_fee_cents)),
  );
  route(registrationRoutes.decline, ({ actor, params }) =>
    write(services, (tx) => declineInvite(tx, actor, params.id)),
  );
  route(registrationRoutes.cancel, ({ actor, params, body }) =>
    write(services, (tx) => cancelRegistration(tx, actor, params.id, body.expects_refund)),
  );
  route(registrationRoutes.listAll, ({ params, query }) => listEntries(services.db, params.id, query));
  route(registrationRoutes.add, ({ actor, params, body }) =>
    write(services, (tx) => addRegistrant(tx, actor, params.id, body)),
  );
  route(registrationRoutes.remove, ({ actor, params }) =>
    write(services, (tx) => removeRegistrant(tx, actor, params.id)),
  );
}

export const eventsFeature: Feature = {
  name: 'events',
  routes(route, services) {
    serveEvents(route, services);
    serveRegistrations(route, services);
  },
  deadlines: [invitesLapse, invitesClose, eventReminders],
};
