import { ApiError } from '../core/errors';
import { type Services, perServer } from '../core/services';
import { type Write, write } from '../core/write';
import { cancelAsAsked } from './cancel';
import { placeBookings } from './place';
import type { StoredBooking } from './stored-booking';

const MAX_BATCH = 200;

type Waiting<Order> = { order: Order; resolve(booking: StoredBooking): void; reject(error: unknown): void };

/**
 * Orders that arrive while a write is under way share the next transaction, and so one sync to disk.
 * A lone order waits for nothing.
 */
function queueFor<Order>(
  services: Services,
  carryOut: (tx: Write, orders: Order[]) => Promise<(StoredBooking | ApiError)[]>,
): { submit(order: Order): Promise<StoredBooking> } {
  let gathering: Waiting<Order>[] | null = null;

  function openBatch(): Waiting<Order>[] {
    const batch: Waiting<Order>[] = [];
    const close = (): void => {
      if (gathering === batch) gathering = null;
    };
    write(services, (tx) => {
      close();
      return carryOut(
        tx,
        batch.map(({ order }) => order),
      );
    }).then(
      (outcomes) =>
        outcomes.forEach((outcome, index) =>
          outcome instanceof ApiError ? batch[index]?.reject(outcome) : batch[index]?.resolve(outcome),
        ),
      (error: unknown) => {
        close();
        for (const { reject } of batch) reject(error);
      },
    );
    return batch;
  }

  return {
    submit: (order: Order): Promise<StoredBooking> =>
      new Promise((resolve, reject) => {
        if (!gathering || gathering.length >= MAX_BATCH) gathering = openBatch();
        gathering.push({ order, resolve, reject });
      }),
  };
}

export const orderQueue = perServer((services) => queueFor(services, placeBookings));
export const cancelQueue = perServer((services) => queueFor(services, cancelAsAsked));
