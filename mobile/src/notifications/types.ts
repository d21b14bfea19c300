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

export type Reminder = PushMessage & { inSeconds: number };

/** The operating system's side of notifications. */
export type DeviceNotifications = {
  permission(): Promise<PushPermission>;
  askPermission(): Promise<PushPermission>;
  /** Where the member can undo a refusal, if the platform lets an app open that place. */
  openSettings?: () => Promise<void>;
  /** Missing where nothing can be shown while the app is closed. */
  replaceReminders?: (reminders: Reminder[]) => Promise<void>;
  /** Shows a message that arrives while the app is out of sight. */
  showInBackground?: (text: string, onOpen: () => void) => void;
  onReminderOpened?: (handler: (link: NotificationLink) => void) => () => void;
};
