import { listAttendanceRecords } from "../attendance/queries";
import { findFeeSeason } from "../fees/fee-season";
import { listFees } from "../fees/ledger";
import { selectPayments } from "../fees/queries";
import { listMedical } from "../medical/standing";
import type { Spreadsheet } from "./csv";
import { sheetOf, type SheetSource, startColumns } from "./sheet-source";

export async function attendanceSheet(source: SheetSource): Promise<Spreadsheet> {
  const { db, teamId, seasonId } = source;
  return sheetOf(source, await listAttendanceRecords(db, teamId, seasonId), {
    ...startColumns(source),
    name: ({ name }) => name,
    present: ({ present }) => present,
  });
}

export async function feesSheet(source: SheetSource): Promise<Spreadsheet> {
  const { db, t } = source;
  const { members, currency, season } = await listFees(db, source);
  // Each debt has a row of its own, since an earlier season may have another currency.
  const rows = members.flatMap(({ arrears, status, ...fee }) => [
    { ...fee, currency, season, status: t(`fees.status.${status}`) },
    ...arrears.map((debt) => ({
      ...debt,
      name: fee.name,
      amountDue: null,
      amountPaid: null,
      outstanding: debt.amount,
      status: t("exports.status.arrears"),
    })),
  ]);
  return sheetOf(source, rows, {
    name: ({ name }) => name,
    due: ({ amountDue }) => ({ typed: amountDue }),
    paid: ({ amountPaid }) => ({ typed: amountPaid }),
    outstanding: ({ outstanding }) => ({ typed: outstanding }),
    currency: (row) => row.currency,
    status: ({ status }) => status,
    season: (row) => row.season.label,
  });
}

export async function paymentsSheet(source: SheetSource): Promise<Spreadsheet> {
  const { db, teamId, seasonId } = source;
  const { currency } = await findFeeSeason(db, teamId, seasonId);
  return sheetOf(source, await selectPayments(db, teamId, seasonId).select("m.name").execute(), {
    date: ({ paidOn }) => ({ typed: paidOn }),
    name: ({ name }) => name,
    amount: ({ amount }) => ({ typed: amount }),
    currency: () => currency,
    note: ({ note }) => note,
  });
}

export async function medicalSheet(source: SheetSource): Promise<Spreadsheet> {
  return sheetOf(source, await listMedical(source.db, source), {
    name: ({ name }) => name,
    checkDate: ({ checkDate }) => ({ typed: checkDate }),
    expiresOn: ({ expiresOn }) => ({ typed: expiresOn }),
    status: ({ status }) => source.t(`medical.status.${status}`),
  });
}
