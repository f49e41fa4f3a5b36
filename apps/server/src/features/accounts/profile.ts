import type { User } from "@fantamates/domain/contract/accounts/schemas";

import { type AccountWrite, asUser, updateAccount } from "./account";
import { lockOwnMemberships, ownMemberIds } from "./own-memberships";

type ProfileChanges = Partial<Pick<User, "displayName" | "avatarUrl" | "language">>;

/** Memberships hold a copy of the name and photo, so that a team's reads never touch accounts. */
export async function changeProfile(write: AccountWrite, changes: ProfileChanges): Promise<User> {
  const { db, account } = write;
  const {
    displayName = account.display_name,
    avatarUrl = account.avatar_url,
    language = account.language,
  } = changes;

  // A team may know them by another name, which a new photo leaves alone.
  const name = changes.displayName;
  if (name !== undefined || avatarUrl !== account.avatar_url) {
    await lockOwnMemberships(write);
    await db
      .updateTable("memberships")
      .set({ name, avatar_url: avatarUrl })
      .where("id", "in", ownMemberIds(db, account.id))
      .execute();
  }
  const changed = { display_name: displayName, avatar_url: avatarUrl, language };
  return asUser(await updateAccount(db, account.id, changed));
}
