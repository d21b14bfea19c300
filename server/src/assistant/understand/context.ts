import type { Booking, Fact, Kiosk, Timetable } from '@sports-complex/contract';
import type { EventOutline } from '../../events';
import type { Memory } from '../memory';
import type { Scene } from './details';

/** All that understanding may look at. It makes no look-ups of its own. */
export type Context = Omit<Scene, 'events'> & {
  kiosks: readonly Kiosk[];
  events: readonly EventOutline[];
  timetable: Timetable;
  facts: readonly Fact[];
  /** The member's upcoming bookings. */
  bookings: Booking[];
  memory: Memory;
};
