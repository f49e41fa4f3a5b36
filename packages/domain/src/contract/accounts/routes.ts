import type { ErrorTable, RouteTable } from "../route";

export const accountsRoutes = {
  register: { method: "POST", path: "/auth/register", access: "public", status: 201 },
  login: { method: "POST", path: "/auth/login", access: "public" },
  requestMagicLink: { method: "POST", path: "/auth/magic-link", access: "public", status: 202 },
  verifyMagicLink: { method: "POST", path: "/auth/magic-link/verify", access: "public" },
  confirmEmailWithPassword: { method: "POST", path: "/auth/confirm-email", access: "public" },
  refreshSession: { method: "POST", path: "/auth/refresh", access: "public" },
  signOut: { method: "POST", path: "/auth/logout", access: "user" },
  signOutByKey: { method: "POST", path: "/auth/revoke", access: "public" },
  getMe: { method: "GET", path: "/me", access: "user" },
  updateProfile: { method: "PATCH", path: "/me", access: "user" },
  setPassword: { method: "PUT", path: "/me/password", access: "user" },
  correctEmail: { method: "PUT", path: "/me/email", access: "user" },
  resendConfirmation: { method: "POST", path: "/me/email/resend", access: "user", status: 202 },
  confirmEmail: { method: "POST", path: "/me/email/confirm", access: "user" },
  downloadOwnData: { method: "GET", path: "/me/data", access: "user" },
  getDeletionObstacles: { method: "GET", path: "/me/deletion", access: "user" },
  deleteAccount: { method: "DELETE", path: "/me", access: "user" },
} as const satisfies RouteTable;

export const accountsErrors = {
  sign_in_code_malformed: 400,
  credentials_wrong: 401,
  sign_in_link_spent: 401,
  sign_in_code_wrong: 401,
  password_wrong: 403,
  password_needed: 403,
  confirmation_for_other_account: 403,
  confirmation_link_spent: 404,
  email_taken: 409,
  email_already_confirmed: 409,
} as const satisfies ErrorTable;
