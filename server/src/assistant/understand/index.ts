export { type Clause, type Detail, detailsOf, names, namesOnly, oddsOf, says, valuesOf } from './clause';
export type { Guess } from './intent';
export { type EncoderState, readingThreadOf } from './reading-thread';
export type { Scene } from './scene';
export { MIDNIGHT, NOON, type TimeWish, type When, settleTime, timeAfter, toTime } from './when';
