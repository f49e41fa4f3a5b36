import type { RouteTable } from "../route";

export const liveRoutes = {
  getHealth: { method: "GET", path: "/health", access: "public" },
  streamChanges: { method: "GET", path: "/me/stream", access: "user", returns: "stream" },
} as const satisfies RouteTable;

/**
 * The `data` of one server-sent event. It says only where something changed, and the client
 * refetches. After a gap in which events may have been lost, one arrives for each of its teams.
 */
export interface LiveChange {
  teamId: string;
}

export const HEARTBEAT_SECONDS = 25;
