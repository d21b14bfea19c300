import { paymentRoutes, tillRoutes } from '@sports-complex/contract';
import { loadBooking, payForBooking } from '../bookings';
import type { Services } from '../core/services';
import { write } from '../core/write';
import { payForRegistration, requireEntry } from '../events';
import type { Feature } from '../http/feature';
import type { Router } from '../http/router';
import { readMember } from '../members';
import { listDebts, listLedger } from '../payments';
import { keyOf, readDeskBill, readOwnBill } from './bills';
import { payBack, takeAllDue, takePayment, undoDeskPayments, undoPayment } from './counter';
import { exportMovements } from './export';
import { readMoneyReport } from './report';
import { changeCredit } from './top-up';

function serveMembers(route: Router, services: Services): void {
  route(paymentRoutes.pay, ({ actor, body }) => {
    const { type, id } = keyOf(body);
    const terms = { share: body.share ?? false, expected_cents: body.expected_cents ?? undefined };
    return write(services, (tx) =>
      type === 'booking'
        ? payForBooking(tx, actor, id, terms)
        : payForRegistration(tx, actor, id, terms.expected_cents),
    );
  });
  route(paymentRoutes.bill, ({ actor, query }) => readOwnBill(services, actor, keyOf(query)));
  route(paymentRoutes.debts, ({ actor, query }) => listDebts(services, { ...query, user_id: actor.id }));
  route(paymentRoutes.ledger, ({ actor, query }) => listLedger(services.db, actor.id, query));
}

function serveDesk(route: Router, services: Services): void {
  route(tillRoutes.bill, ({ query }) => readDeskBill(services, keyOf(query)));
  route(tillRoutes.take, ({ actor, body }) => write(services, (tx) => takePayment(tx, actor.id, body)));
  route(tillRoutes.reverse, ({ actor, params }) =>
    write(services, (tx) => undoPayment(tx, actor.id, params.id)),
  );
  route(tillRoutes.markPaid, ({ actor, params: { id }, body }) =>
    write(services, async (tx) => {
      if (body.paid) await takeAllDue(tx, actor.id, { type: 'booking', id }, body.method);
      else await undoDeskPayments(tx, actor.id, id);
      return loadBooking(tx.db, id, tx.now);
    }),
  );
  route(tillRoutes.payBack, ({ actor, params: { id }, body }) =>
    write(services, async (tx) => {
      await payBack(tx, actor.id, id, body);
      return loadBooking(tx.db, id, tx.now);
    }),
  );
  route(tillRoutes.markFeePaid, ({ actor, params: { id }, body }) =>
    write(services, async (tx) => {
      await takeAllDue(tx, actor.id, { type: 'registration', id }, body.method);
      return requireEntry(tx.db, id);
    }),
  );
  route(tillRoutes.ledger, async ({ params, query }) => {
    const { id } = await readMember(services.db, params.id);
    return listLedger(services.db, id, query);
  });
  route(tillRoutes.topUp, ({ actor, params, body }) =>
    write(services, (tx) => changeCredit(tx, actor.id, params.id, body)),
  );
  route(tillRoutes.debts, ({ query }) => listDebts(services, query));
  route(tillRoutes.report, ({ query }) => readMoneyReport(services, query));
  route(tillRoutes.export, ({ query }) => exportMovements(services, query));
}

/** Apart from `payments`, because the things that are paid for import that. */
export const checkoutFeature: Feature = {
  name: 'checkout',
  routes(route, services) {
    serveMembers(route, services);
    serveDesk(route, services);
  },
};
