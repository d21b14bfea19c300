import { type Grid, type SlotChanged, applySlotChange } from '@sports-complex/contract';

const LOG_LENGTH = 1000;

let recentChanges: SlotChanged[] = [];
let generation = 0;

export function recordChange(message: SlotChanged): void {
  recentChanges.push(message);
  if (recentChanges.length > LOG_LENGTH) recentChanges.shift();
}

/** Makes fetches that are under way start over: the log can't bring them up to date. */
export function outdateFetches(): void {
  generation += 1;
}

/** A new connection has missed changes, and a restored server may count revisions anew. */
export function clearChangeLog(): void {
  recentChanges = [];
  outdateFetches();
}

/** Fetches a grid and replays what the socket said meanwhile, so that a slow reply never undoes it. */
export async function fetchCaughtUp<G extends Grid>(fetchGrid: () => Promise<G>): Promise<G> {
  const startedIn = generation;
  const grid = await fetchGrid();
  return startedIn === generation ? recentChanges.reduce<G>(applySlotChange, grid) : fetchCaughtUp(fetchGrid);
}
