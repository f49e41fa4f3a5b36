import type { BodyInput } from "@fantamates/domain/contract/calls";

import type { Person } from "./club";
import { createGame } from "./game";

/** A game with shorthands for its calendar. */
export async function createCalendar(server: { url: string }) {
  const game = await createGame(server);
  const { teamId, coach, player } = game;
  return {
    ...game,
    add: (body: BodyInput<"createEvent">) => coach.api.createEvent({ teamId, body }),
    tryAdd: (body: object) => coach.attempt("createEvent", { teamId, body }),
    tryChange: (eventId: string, body: object) =>
      coach.attempt("updateEvent", { teamId, eventId, body }),
    events: async (who: Person = player) => (await who.api.listEvents({ teamId })).events,
    event: (eventId: string, who: Person = player) => who.api.getEvent({ teamId, eventId }),
    callUp: (matchId: string, memberIds: string[], meetAt?: string | null) =>
      coach.api.setCallups({ teamId, matchId, body: { memberIds, meetAt } }),
    /** What the player was told of changes, oldest first. Reminders come on their own time. */
    async news() {
      const { notifications } = await player.api.listNotifications();
      return notifications
        .map(({ notice }) => notice)
        .filter(({ kind }) => /^(event|call|match)/.test(kind))
        .reverse();
    },
  };
}
