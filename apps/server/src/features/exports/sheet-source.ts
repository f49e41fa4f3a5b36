import { type LocalTime, toLocal } from "@fantamates/domain/rules/zoned-time";
import type { messages } from "@fantamates/locales/en";
import type { TFunction } from "i18next";

import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import type { Cell, Spreadsheet } from "./csv";

/** The caller, whose `seasonId` here is the season to export. */
export interface SheetSource extends MemberCaller {
  db: Database;
  t: TFunction;
}

type ColumnName = keyof (typeof messages)["exports"]["columns"];
type Columns<Row> = Partial<Record<ColumnName, (row: Row) => Cell>>;

export function sheetOf<Row>(
  { t }: SheetSource,
  rows: readonly Row[],
  columns: Columns<Row>,
): Spreadsheet {
  const cells = Object.values(columns);
  return {
    header: (Object.keys(columns) as ColumnName[]).map((name) => t(`exports.columns.${name}`)),
    rows: rows.map((row) => cells.map((cellOf) => cellOf(row))),
  };
}

/** In the team's zone. Many rows share one event, so each start is converted once. */
export function startColumns({ timeZone }: SheetSource): Columns<{ startsAt: Date }> {
  const starts = new Map<number, LocalTime>();
  function localStart(startsAt: Date): LocalTime {
    const local = starts.get(startsAt.getTime()) ?? toLocal(startsAt, timeZone);
    starts.set(startsAt.getTime(), local);
    return local;
  }
  return {
    date: ({ startsAt }) => ({ typed: localStart(startsAt).date }),
    time: ({ startsAt }) => ({ typed: localStart(startsAt).time }),
  };
}
