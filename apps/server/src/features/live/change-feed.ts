import { HEARTBEAT_SECONDS, type LiveChange } from "@fantamates/domain/contract/live/routes";
import type { Logger } from "pino";

import type { Database } from "../../db/tables";
import type { Settings } from "../../settings";
import { listen } from "./listen";
import { type Delivery, findAudience, findStillSignedIn, findTeamsOf } from "./queries";
import { REVOCATION_CHANNEL } from "./revocation";
import { CHANGE_CHANNEL, type TeamChange } from "./team-change";

interface Subscriber {
  userId: string;
  send(change: LiveChange): void;
  keepAlive(): void;
  end(): void;
}

/** Passes the changes of every process on to the streams that are open on this one. */
export interface ChangeFeed {
  /** Returns the function that unsubscribes. */
  subscribe(sessionId: string, subscriber: Subscriber): () => void;
  close(): Promise<void>;
}

export async function openChangeFeed({
  settings,
  db,
  log,
}: {
  settings: Settings;
  db: Database;
  log: Logger;
}): Promise<ChangeFeed> {
  const bySession = new Map<string, Set<Subscriber>>();
  const subscribersOf = (sessionId: string): Iterable<Subscriber> => bySession.get(sessionId) ?? [];

  function endAll(): void {
    for (const subscribers of bySession.values())
      subscribers.forEach((subscriber) => subscriber.end());
  }

  async function deliver(find: () => Promise<Delivery[]>): Promise<void> {
    if (bySession.size === 0) return;
    try {
      for (const { sessionId, teamId } of await find()) {
        for (const subscriber of subscribersOf(sessionId)) subscriber.send({ teamId });
      }
    } catch (err) {
      log.warn({ err }, "a change could not be delivered");
      // Clients refetch when they reconnect, so nobody is left with stale data.
      endAll();
    }
  }

  /** Keeps alive the streams whose session still stands, and ends the others. */
  async function review(sessionIds: string[]): Promise<void> {
    if (sessionIds.length === 0) return;
    const signedIn = await findStillSignedIn(db, sessionIds).catch(() => new Set<string>());
    for (const sessionId of sessionIds) {
      for (const subscriber of subscribersOf(sessionId)) {
        if (signedIn.has(sessionId)) subscriber.keepAlive();
        else subscriber.end();
      }
    }
  }

  const allSessions = (): string[] => [...bySession.keys()];
  const sessionsOf = (userId: string): string[] =>
    allSessions().filter((id) => [...subscribersOf(id)].some((each) => each.userId === userId));

  const stopListening = await listen({
    databaseUrl: settings.databaseUrl,
    log,
    channels: {
      [CHANGE_CHANNEL]: (change) =>
        void deliver(() => findAudience(db, JSON.parse(change) as TeamChange)),
      [REVOCATION_CHANNEL]: (userId) => void review(sessionsOf(userId)),
    },
    onReconnect() {
      void review(allSessions());
      void deliver(() => findTeamsOf(db, allSessions()));
    },
  });
  const heartbeat = setInterval(() => void review(allSessions()), HEARTBEAT_SECONDS * 1000);

  return {
    subscribe(sessionId, subscriber) {
      const subscribers = bySession.get(sessionId) ?? new Set();
      bySession.set(sessionId, subscribers.add(subscriber));
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) bySession.delete(sessionId);
      };
    },
    close() {
      clearInterval(heartbeat);
      endAll();
      return stopListening();
    },
  };
}
