import type { Understood } from '@sports-complex/contract';
import type { Actor, Services } from '../../core/services';
import type { AssistantRequest } from '../request';
import type { Voice, Wording } from '../wording/phrases';

/** Who is asking, of which complex, and when. */
export type Desk = Voice & { services: Services; actor: Actor };

export type Answer = Wording & {
  understood?: Understood;
  /** The request as it was carried out, where that filled a gap such as the member's usual sport. */
  settled?: AssistantRequest;
  /** What the reply spoke of, for "cancel it" and "is it full". */
  booking_ids?: string[];
  event_id?: string | null;
  /** Staff should hear of this question. */
  unanswered?: boolean;
};
