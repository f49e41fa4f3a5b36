import type { TeamWrite } from "../../team-lock/team-write";

/** For a deleted account. Amounts stay, so that the club's totals do. */
export async function eraseClubRecords({ db }: TeamWrite, memberId: string): Promise<void> {
  await db.deleteFrom("medical_checks").where("membership_id", "=", memberId).execute();
  await db.deleteFrom("exemptions").where("membership_id", "=", memberId).execute();
  // Dates and short notes could be guessed back from their digest.
  await db
    .updateTable("desk_receipts")
    .set({ digest: null })
    .where("membership_id", "=", memberId)
    .execute();
  await db
    .updateTable("fee_payments")
    .set({ note: null })
    .where("fee_id", "in", db.selectFrom("fees").select("id").where("membership_id", "=", memberId))
    .execute();
}
