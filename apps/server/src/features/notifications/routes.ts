import type { notificationsRoutes } from "@fantamates/domain/contract/notifications/routes";

import type { Handlers } from "../../http/handler";
import { countUnread, markRead, readInbox } from "./inbox";
import { readMailSwitches, setMailSwitches } from "./mail-switches";
import { storePushToken } from "./push";
import { unsubscribe } from "./team-mail";
import { listUpcoming } from "./upcoming";

export const notificationsHandlers: Handlers<typeof notificationsRoutes> = {
  listNotifications: ({ services, caller, query }) =>
    readInbox(services.db, caller.userId, query.teamId),
  countUnreadNotices: ({ services, caller, query }) =>
    countUnread(services.db, caller.userId, query.exceptTeamId),
  markNotificationsRead: ({ services, caller, body }) => markRead(services.db, caller.userId, body),
  listUpcomingEvents: ({ services, caller }) => listUpcoming(services.db, caller.userId),
  getMailSwitches: ({ services, caller }) => readMailSwitches(services.db, caller.userId),
  setMailSwitches: ({ services, caller, body }) =>
    setMailSwitches(services.db, caller.userId, body),
  registerPushToken: ({ services, caller, body }) =>
    storePushToken(services.db, caller, body.token),
  unsubscribe: ({ services, params }) => unsubscribe(services.db, params.token),
};
