export { type Clause, type Detail, detailsOf, names, namesOnly, oddsOf, says, valuesOf } from './clause';
export type { Guess } from './intent';
export { readingThreadOf } from './reading-thread';
export type { Scene } from './scene';
export { MIDNIGHT, NOON, type TimeWish, type When, settleTime, timeAfter, toTime } from './when';
