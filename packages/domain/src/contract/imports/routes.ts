import type { ErrorTable, RouteTable } from "../route";

export const importsRoutes = {
  previewRoster: {
    method: "POST",
    path: "/teams/:teamId/imports/roster/preview",
    access: "admin",
    sends: "file",
  },
  importRoster: { method: "POST", path: "/teams/:teamId/imports/roster", access: "admin" },
  previewFixtures: {
    method: "POST",
    path: "/teams/:teamId/imports/fixtures/preview",
    access: "admin",
    sends: "file",
  },
  importFixtures: { method: "POST", path: "/teams/:teamId/imports/fixtures", access: "admin" },
} as const satisfies RouteTable;

export const importsErrors = {
  import_not_utf8: 400,
  import_format_unknown: 400,
  import_workbook_unreadable: 400,
  import_calendar_unreadable: 400,
  import_repeat_impossible: 400,
  import_zone_unknown: 400,
  import_move_outdated: 409,
  import_too_many_rows: 413,
  import_too_many_columns: 413,
  import_too_many_cells: 413,
  import_unpacks_too_large: 413,
  import_endless_repeat: 413,
  import_too_slow: 413,
} as const satisfies ErrorTable;
