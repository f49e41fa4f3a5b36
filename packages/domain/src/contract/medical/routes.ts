import type { ErrorTable, RouteTable } from "../route";

const MEDICAL = "/teams/:teamId/members/:memberId/medical";

export const medicalRoutes = {
  listMedical: { method: "GET", path: "/teams/:teamId/medical", access: "admin" },
  getMedical: { method: "GET", path: MEDICAL, access: "concerned" },
  addMedicalCheck: { method: "POST", path: MEDICAL, access: "admin", status: 201 },
  correctMedicalCheck: { method: "PUT", path: `${MEDICAL}/:checkId`, access: "admin" },
  deleteMedicalCheck: { method: "DELETE", path: `${MEDICAL}/:checkId`, access: "admin" },
} as const satisfies RouteTable;

export const medicalErrors = {
  expiry_before_check: 400,
  medical_check_not_found: 404,
  medical_check_already_recorded: 409,
} as const satisfies ErrorTable;
