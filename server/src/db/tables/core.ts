import type { NotificationKind, NotificationLink } from '@sports-complex/contract';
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

export type CoreTables = {
  revision: { value: number };
  notifications: NotificationsTable;
};
