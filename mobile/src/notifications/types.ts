import type { NotificationLink } from '@sports-complex/contract';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** `id` is the notice's id in the inbox, if it has one. */
export type PushMessage = { id?: string; text: string; link: NotificationLink };

/** What a push vendor would implement. */
export type PushService = {
  /** Asks for permission if need be. Null if it is not given. */
  register(): Promise<string | null>;
  /** Returns a function that stops listening. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  permission(): Promise<PushPermission>;
};

/** `key` changes when the booking moves. `inSeconds` is 0 or less once the reminder is due. */
export type Reminder = PushMessage & { key: string; inSeconds: number };

export type OpenedNotice = Pick<PushMessage, 'id' | 'link'>;

/** The operating system's side of notifications. */
export type DeviceNotifications = {
  permission(): Promise<PushPermission>;
  askPermission(): Promise<PushPermission>;
  /** Where the member can undo a refusal, if the platform lets an app open that place. */
  openSettings?: () => Promise<void>;
  /** Missing where nothing can be shown while the app is closed. */
  replaceReminders?: (reminders: Reminder[]) => Promise<void>;
  /** Shows a message that arrives while the app is out of sight. */
  showInBackground?: (message: PushMessage) => Promise<void>;
  /** Calls back when one of the system's notifications is tapped. Returns a function that stops listening. */
  onOpened(handler: (notice: OpenedNotice) => void): () => void;
};
