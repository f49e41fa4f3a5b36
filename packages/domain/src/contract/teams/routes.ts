import type { ErrorTable, RouteTable } from "../route";

export const teamsRoutes = {
  createTeam: { method: "POST", path: "/teams", access: "user", status: 201 },
  getInvitation: { method: "GET", path: "/teams/join", access: "public" },
  joinTeam: { method: "POST", path: "/teams/join", access: "user" },
  updateTeam: { method: "PATCH", path: "/teams/:teamId", access: "admin" },
  deleteTeam: { method: "DELETE", path: "/teams/:teamId", access: "admin" },
  getTeamOptions: { method: "GET", path: "/teams/:teamId/options", access: "admin" },
  renewInviteCode: { method: "POST", path: "/teams/:teamId/invite-code", access: "admin" },
  getTeamSetup: { method: "GET", path: "/teams/:teamId/setup", access: "admin" },
  updateSettings: { method: "PATCH", path: "/teams/:teamId/settings", access: "admin" },
  openTransferWindow: { method: "POST", path: "/teams/:teamId/transfer-window", access: "admin" },
} as const satisfies RouteTable;

export const teamsErrors = {
  currency_invalid: 400,
  removed_from_team: 403,
  code_not_found: 404,
  currency_has_amounts: 409,
  settings_locked: 409,
  match_awaits_ratings: 409,
  slots_do_not_add_up: 422,
  too_many_teams: 422,
} as const satisfies ErrorTable;
