import { ApiError } from '../core/errors';
import { perServer } from '../core/services';
import { write } from '../core/write';
import type { Order } from './order';
import { placeBookings } from './place';
import type { StoredBooking } from './stored-booking';

const MAX_BATCH = 200;

type Waiting = { order: Order; resolve(booking: StoredBooking): void; reject(error: unknown): void };

/**
 * Orders that arrive while a write is under way share the next transaction, and so one sync to disk.
 * A lone order waits for nothing.
 */
export const orderQueue = perServer((services) => {
  let gathering: Waiting[] | null = null;

  function openBatch(): Waiting[] {
    const batch: Waiting[] = [];
    const close = (): void => {
      if (gathering === batch) gathering = null;
    };
    write(services, (tx) => {
      close();
      return placeBookings(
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
});
