import type { PhoneReminder } from "@fantamates/domain/rules/notices/phone-reminders";

/** `denied` can be changed only in the phone's own settings. */
export type ReminderPermission = "granted" | "askable" | "denied";

export interface ReminderScheduler {
  permission: () => Promise<ReminderPermission>;
  askPermission: () => Promise<ReminderPermission>;
  replaceAll: (reminders: readonly PhoneReminder[], channelName: string) => Promise<void>;
  /** Removes what is scheduled and what is already showing. */
  clear: () => Promise<void>;
  /** Also reports the tap that started the app. Returns the function that stops listening. */
  onOpen: (handler: (target: Pick<PhoneReminder, "teamId" | "path">) => void) => () => void;
}
