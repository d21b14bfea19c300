import { LRUCache } from 'lru-cache';

const BUSY_AFTER_USES = 20;
/** Each takes memory in the database, on every connection. */
const MAX_NAMED = 200;

const uses = new LRUCache<string, number>({
  max: 1000,
  maxSize: 2e6,
  sizeCalculation: (_, text) => text.length + 1,
});
const names = new Map<string, string>();

/** A named statement is prepared once. Planning the busy ones again would cost more than running them. */
export function nameIfBusy(text: string): string | undefined {
  // Several statements in one text can't be prepared.
  if (names.has(text) || names.size >= MAX_NAMED || text.includes(';')) return names.get(text);
  const count = (uses.get(text) ?? 0) + 1;
  uses.set(text, count);
  if (count >= BUSY_AFTER_USES) names.set(text, `statement_${names.size}`);
  return names.get(text);
}
