import type {
  AccessOf,
  Body,
  Params,
  Query,
  Reply,
  ReturnsJson,
  RouteName,
} from "@fantamates/domain/contract/calls";
import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";

import type { Services } from "../services";

export interface HttpEnv {
  Bindings: HttpBindings;
  Variables: { requestId: string; routeName?: RouteName };
}

export type Http = Context<HttpEnv>;

export interface UserCaller {
  userId: string;
  sessionId: string;
}

export interface MemberCaller extends UserCaller {
  memberId: string;
  isAdmin: boolean;
  teamId: string;
  /** The team's current season. */
  seasonId: string;
  timeZone: string;
  /** The database's time, for reads. A write takes its own once it holds the team's lock. */
  now: Date;
}

interface CallerByAccess {
  public: undefined;
  user: UserCaller;
  member: MemberCaller;
  concerned: MemberCaller;
  admin: MemberCaller;
}

/** A request that has passed its route's access rule and schemas. */
export interface Call<Name extends RouteName> {
  services: Services;
  caller: CallerByAccess[AccessOf<Name>];
  params: Params<Name>;
  query: Query<Name>;
  body: Body<Name>;
  http: Http;
}

type Answer<Name extends RouteName> = Promise<
  ReturnsJson<Name> extends false ? Response : Reply<Name> extends undefined ? void : Reply<Name>
>;

export type Handlers<Table> = {
  [Name in keyof Table & RouteName]: (call: Call<Name>) => Answer<Name>;
};
