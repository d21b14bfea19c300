import type { NotificationKind, Role } from '@sports-complex/contract';
import type { Generated } from 'kysely';

type UsersTable = {
  id: Generated<string>;
  /** The member's number, which counts up as people join. */
  member_number: Generated<number>;
  name: string;
  /** The name without accents or capitals; see `searchKey`. */
  search_name: string;
  /** Null once deleted, or if staff added the member without one. */
  email: string | null;
  email_verified: Generated<boolean>;
  phone: string | null;
  /** False for an account that staff made, until its person signs in with a code. */
  claimed: Generated<boolean>;
  password_hash: string | null;
  photo_url: string | null;
  role: Generated<Role>;
  push_token: string | null;
  credit_cents: Generated<number>;
  muted_kinds: Generated<NotificationKind[]>;
  suspended: Generated<boolean>;
  /** Set from the deletion request on: out of the ranking, search and registered lists. */
  hidden: Generated<boolean>;
  deleted: Generated<boolean>;
  /** Set, with `deleted`, on an unclaimed account that staff merged into another. */
  merged_into: string | null;
  created_at: string;
};

export type UserTables = {
  users: UsersTable;
  sessions: { token_hash: string; user_id: string; expires_at: string; created_at: string };
};
