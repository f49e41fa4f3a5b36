import type { ZodType } from "zod";

/**
 * Who may call a route. `user` is anyone signed in, `member` an active member of `:teamId`,
 * and `concerned` an admin of that team or the member whom `:memberId` names.
 */
export type Access = "public" | "user" | "member" | "concerned" | "admin";

/** Kept apart from its schemas, so that the app can make calls without loading zod. */
export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** A parameter whose name ends in `Id` must be a uuid. */
  path: `/${string}`;
  access: Access;
  /** Defaults to 200, or to 204 when there is no reply. */
  status?: 201 | 202;
  /** The request body is a file's bytes instead of JSON. */
  sends?: "file";
  /** The reply is not JSON. */
  returns?: "text" | "image" | "stream";
}

export type RouteTable = Record<string, Route>;

export interface RouteSchemas {
  /** One sentence for the API reference. */
  summary: string;
  query?: ZodType;
  body?: ZodType;
  reply?: ZodType;
}

export type SchemasFor<Table extends RouteTable> = Record<keyof Table, RouteSchemas>;

type ErrorStatus = 400 | 401 | 403 | 404 | 409 | 412 | 413 | 422 | 429 | 500 | 503;

/** Error codes with their HTTP status. Each code has a message under `errors` in the locales. */
export type ErrorTable = Record<string, ErrorStatus>;
