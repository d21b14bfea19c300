import { z } from 'zod';
import { id, instant } from './fields';
import { notificationKind } from './notifications';

export const DELETED_PLAYER_NAME = 'Deleted player';

export const role = z.enum(['player', 'staff']);
export type Role = z.output<typeof role>;

/** All that one member sees of another. `photo_url` is a path on the server. */
export const player = z.object({ id, name: z.string(), photo_url: z.string().nullable() });
export type Player = z.output<typeof player>;

/** An account, as its owner and staff see it. */
export const user = player.extend({
  email: z.string(),
  role,
  push_token: z.string().nullable(),
  credit_cents: z.int(),
  has_password: z.boolean(),
  /** Still stored in the inbox, but neither pushed nor e-mailed. */
  muted_kinds: z.array(notificationKind),
  suspended: z.boolean(),
  deletion_requested: z.boolean(),
  created_at: instant,
});
export type User = z.output<typeof user>;
