export type Permission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface ReminderText {
  title: string;
  body: string;
}

export interface Scheduler {
  /** The id that `schedule` gives this reminder. The same reminder always has the same one. */
  idOf(keyDateId: string, fireAt: Date, text: ReminderText): string;
  schedule(keyDateId: string, fireAt: Date, text: ReminderText): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The ids of the reminders that are still to fire. */
  scheduled(): Promise<string[]>;
  /** Takes delivered reminders off the screen, but for those of these key dates. */
  dismissExcept(keyDateIds: string[]): Promise<void>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}
