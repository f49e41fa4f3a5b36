import type { ErrorTable, RouteTable } from "../route";

export const notificationsRoutes = {
  listNotifications: { method: "GET", path: "/me/notifications", access: "user" },
  countUnreadNotices: { method: "GET", path: "/me/notifications/unread", access: "user" },
  markNotificationsRead: { method: "POST", path: "/me/notifications/read", access: "user" },
  listUpcomingEvents: { method: "GET", path: "/me/upcoming", access: "user" },
  getMailSwitches: { method: "GET", path: "/me/mail-switches", access: "user" },
  setMailSwitches: { method: "PATCH", path: "/me/mail-switches", access: "user" },
  registerPushToken: { method: "PUT", path: "/me/push-token", access: "user" },
  unsubscribe: { method: "POST", path: "/auth/unsubscribe/:token", access: "public" },
} as const satisfies RouteTable;

export const notificationsErrors = {
  unsubscribe_link_unknown: 404,
} as const satisfies ErrorTable;
