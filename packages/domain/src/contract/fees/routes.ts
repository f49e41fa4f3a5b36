import type { ErrorTable, RouteTable } from "../route";

const FEE = "/teams/:teamId/members/:memberId/fee";

export const feesRoutes = {
  listFees: { method: "GET", path: "/teams/:teamId/fees", access: "admin" },
  setTeamFee: { method: "PUT", path: "/teams/:teamId/fees", access: "admin" },
  getFee: { method: "GET", path: FEE, access: "concerned" },
  setFee: { method: "PUT", path: FEE, access: "admin" },
  addPayment: { method: "POST", path: `${FEE}/payments`, access: "admin", status: 201 },
  correctPayment: { method: "PUT", path: `${FEE}/payments/:paymentId`, access: "admin" },
  deletePayment: { method: "DELETE", path: `${FEE}/payments/:paymentId`, access: "admin" },
} as const satisfies RouteTable;

export const feesErrors = {
  amount_invalid: 400,
  amount_negative: 400,
  amount_ambiguous: 400,
  amount_too_large: 400,
  amount_zero: 400,
  payment_not_found: 404,
  payment_already_recorded: 409,
} as const satisfies ErrorTable;
