import { listUpcomingEvents } from '../../events';
import type { RequestOf } from '../request';
import { wordEvent, wordEventList } from '../wording/events';
import type { Answer, Desk } from './answer';

export async function answerEvents(desk: Desk, request: RequestOf<'events'>): Promise<Answer> {
  const { calendar } = desk.catalog;
  const all = await listUpcomingEvents(desk.services, desk.actor.id);
  const named = all.filter(({ id }) => id === request.event_id);
  const fitting = all.filter(
    (event) =>
      (request.type ?? event.type) === event.type &&
      (request.sport ?? event.sport) === event.sport &&
      (request.dates.length === 0 ||
        request.dates.some(
          (date) => calendar.dateOf(event.starts_at) <= date && date <= calendar.dateOf(event.ends_at),
        )),
  );
  const mine = fitting.filter((event) => event.my_registration || event.invites.length > 0);
  const matching =
    named.length > 0 ? named : request.mine && (mine.length > 0 || !request.type) ? mine : fitting;
  const [only, ...others] = matching;
  if (only && others.length === 0) return { ...wordEvent(desk, only, request.brief), event_id: only.id };
  return { ...wordEventList(desk, request, matching, all), event_id: null };
}
