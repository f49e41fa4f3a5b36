import { useFetchAhead } from "../data/sync/fetch-ahead";
import { useLiveSync } from "../data/sync/live-sync";
import { useLostAccessWipe } from "../data/sync/lost-access";
import { usePhoneReminders } from "../features/notifications/phone-reminders";
import { usePush } from "../features/notifications/push";

/** What runs unseen for as long as someone is signed in. */
export function AccountChores(): null {
  useLiveSync();
  useLostAccessWipe();
  useFetchAhead();
  usePhoneReminders();
  usePush();
  return null;
}
