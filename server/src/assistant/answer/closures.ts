import {
  type Resource,
  type Span,
  contains,
  formatTimes,
  openSpan,
  overlaps,
  toInstant,
} from '@sports-complex/contract';
import { readCourtGrid, readKioskGrid } from '../../availability';
import type { Desk } from '../ability';
import { daysPhrase, namesOf, sentences } from '../wording/phrases';

export type Closure = Span & {
  resources: Resource[];
  /** It takes in every court or kiosk that was asked about. */
  isWhole: boolean;
  isAllDay: boolean;
  sentence: string;
};

/** What staff have blocked of some courts or kiosks on a day, and why. A block that has ended is left out. */
export async function closuresOn(desk: Desk, date: string, asked: Resource[]): Promise<Closure[]> {
  const { catalog, services } = desk;
  const [open, now] = [openSpan(catalog, date), toInstant(desk.now)];
  if (!open || asked.length === 0) return [];
  const grid = await (asked[0]!.type === 'court' ? readCourtGrid : readKioskGrid)(services, date);
  const blocks = grid.blocks.filter((block) => block.ends_at > now && overlaps(block, open));
  const keyOf = (block: (typeof blocks)[number]): string => block.reason + block.starts_at + block.ends_at;
  return [...new Map(blocks.map((block) => [keyOf(block), block]))].flatMap(([key, block]) => {
    const ids = blocks.filter((other) => keyOf(other) === key).map(({ resource_id }) => resource_id);
    const resources = asked.filter(({ id }) => ids.includes(id));
    if (resources.length === 0) return [];
    const isEverything = 'courts' in grid && ids.length === grid.courts.length;
    const hasBegun = block.starts_at <= now || block.starts_at <= open.starts_at;
    const isAllDay = contains(block, open) || (hasBegun && block.ends_at >= open.ends_at);
    const sentence = sentences(
      isEverything ? "We're" : `${namesOf(resources)} ${resources.length > 1 ? 'are' : 'is'}`,
      `closed ${daysPhrase(desk, [date])}`,
      !isAllDay &&
        (hasBegun ? `until ${catalog.calendar.timeOf(block.ends_at)}` : formatTimes(catalog.calendar, block)),
    );
    const isWhole = resources.length === asked.length;
    return {
      ...block,
      resources,
      isWhole,
      isAllDay,
      sentence: `${sentence}: ${block.reason.replace(/[.!]?$/, '.')}`,
    };
  });
}
