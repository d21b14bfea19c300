import { takeOutOfGames } from '../bookings';
import { takeOutOfChallenges } from '../challenges';
import type { Write } from '../core/write';
import { takeOutOfEvents } from '../events';

/** For a suspension or a deletion: frees all that is upcoming, with refunds, and tells the others in it. */
export async function takeOutOfEverything(
  tx: Write,
  userIds: string[],
  staffId: string | null,
): Promise<void> {
  await takeOutOfChallenges(tx, userIds);
  await takeOutOfGames(tx, userIds, staffId);
  await takeOutOfEvents(tx, userIds, staffId);
}
