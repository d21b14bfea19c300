import type { Notification, NotificationKind, NotificationLink } from '@sports-complex/contract';
import type { Generated, JSONColumnType } from 'kysely';

type NotificationsTable = {
  id: Generated<string>;
  position: Generated<number>;
  user_id: string;
  /** Members whose names the text holds, so that a deletion can find it. */
  named_user_ids: Generated<string[]>;
  kind: NotificationKind;
  text: string;
  link: JSONColumnType<NotificationLink>;
  read: Generated<boolean>;
  created_at: string;
};

/** A notice that is still to be e-mailed. */
type OutboxTable = {
  user_id: string;
  position: number;
  tries: Generated<number>;
  /** A process is sending it, and has until `due_at`. */
  is_taken: Generated<boolean>;
  /** Null once given up. */
  due_at: string | null;
  fault: string | null;
};

export type CoreTables = {
  outbox: OutboxTable;
  /** A notice to every player, on its way through them in the order of their ids. */
  announcements: {
    position: Generated<number>;
    notice: JSONColumnType<Omit<Notification, 'read'>>;
    last_told: string;
  };
  retry_keys: { id: string; sealed: string; created_at: string };
  troubles: { service: 'mail' | 'backups'; fault: string; since: string };
  revision: { value: number; clock_seen_at: string | null; times_from_node: boolean };
  notifications: NotificationsTable;
};
