import { z } from "zod";

import { MAIL_TOPICS } from "../../rules/notices/mail-topics";
import { id, instant, line } from "../fields";
import type { SchemasFor } from "../route";
import { notice, noticedEvent } from "./notice";
import type { notificationsRoutes } from "./routes";

const inboxEntry = z.object({ id, teamId: id, createdAt: instant, read: z.boolean(), notice });
export type InboxEntry = z.infer<typeof inboxEntry>;

const upcomingEvent = z.object({
  team: z.object({ id, name: z.string(), timeZone: z.string() }),
  event: noticedEvent,
  needsLineup: z.boolean(),
  isOut: z.boolean(),
});
export type UpcomingEvent = z.infer<typeof upcomingEvent>;

const mailTopic = z.enum(MAIL_TOPICS);

export const notificationsSchemas = {
  listNotifications: {
    summary: "The latest 50 notices, of one team or of all.",
    query: z.object({ teamId: id.optional() }),
    reply: z.object({ notifications: z.array(inboxEntry), unread: z.number() }),
  },
  countUnreadNotices: {
    summary: "The caller's teams that have unread notices, and how many.",
    query: z.object({ exceptTeamId: id.optional() }),
    reply: z.object({ teams: z.array(z.object({ teamId: id, unread: z.number() })) }),
  },
  markNotificationsRead: {
    summary: "Mark notices as read, all of them or those made up to `through`.",
    body: z.object({ teamId: id.optional(), through: instant.optional() }),
  },
  listUpcomingEvents: {
    summary: "The caller's next events in every team, for reminders on the phone.",
    reply: z.object({ upcoming: z.array(upcomingEvent) }),
  },
  getMailSwitches: {
    summary: "Which kinds of team mail the caller gets.",
    reply: z.record(mailTopic, z.boolean()),
  },
  setMailSwitches: {
    summary: "Turn kinds of team mail on or off.",
    body: z.partialRecord(mailTopic, z.boolean()),
  },
  registerPushToken: {
    summary: "Store this device's push token, for as long as it stays signed in.",
    body: z.object({ token: line({ min: 1, max: 512 }) }),
  },
  unsubscribe: { summary: "Turn off all team mail, by the token that each such mail carries." },
} satisfies SchemasFor<typeof notificationsRoutes>;
