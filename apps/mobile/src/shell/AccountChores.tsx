import { useFetchAhead } from "../data/sync/fetch-ahead";
import { useLiveSync } from "../data/sync/live-sync";
import { useLostAccessWipe } from "../data/sync/lost-access";

/** What runs unseen for as long as someone is signed in. */
export function AccountChores(): null {
  useLiveSync();
  useLostAccessWipe();
  useFetchAhead();
  return null;
}
