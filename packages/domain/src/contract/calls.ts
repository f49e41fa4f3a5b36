import type { z, ZodType } from "zod";

import type { routes } from "./routes";
import type { schemas } from "./schemas";

type Routes = typeof routes;
type Schemas = typeof schemas;

export type RouteName = keyof Routes;
export type AccessOf<Name extends RouteName> = Routes[Name]["access"];

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type Params<Name extends RouteName> = Record<ParamNames<Routes[Name]["path"]>, string>;

type SchemaOf<Name extends RouteName, Part extends string> =
  Schemas[Name] extends Record<Part, infer Schema> ? Schema : undefined;
type Input<Schema> = Schema extends ZodType ? z.input<Schema> : undefined;
type Output<Schema> = Schema extends ZodType ? z.output<Schema> : undefined;

/** What a caller sends. */
export type BodyInput<Name extends RouteName> = Routes[Name] extends { sends: "file" }
  ? Uint8Array
  : Input<SchemaOf<Name, "body">>;

/** What a handler gets, trimmed and with its defaults. */
export type Body<Name extends RouteName> = Routes[Name] extends { sends: "file" }
  ? Uint8Array
  : Output<SchemaOf<Name, "body">>;

export type QueryInput<Name extends RouteName> = Input<SchemaOf<Name, "query">>;
export type Query<Name extends RouteName> = Output<SchemaOf<Name, "query">>;

export type Reply<Name extends RouteName> = Routes[Name] extends { returns: "text" }
  ? string
  : Output<SchemaOf<Name, "reply">>;

export type ReturnsJson<Name extends RouteName> = Routes[Name] extends { returns: string }
  ? false
  : true;

/** One call's path parameters, with its `query` and `body` beside them. */
export type CallInput<Name extends RouteName> = Params<Name> & {
  query?: QueryInput<Name>;
} & (undefined extends BodyInput<Name> ? { body?: BodyInput<Name> } : { body: BodyInput<Name> });

/** One function a route: `api.saveLineup({ teamId, matchId, body })`. */
export type Api = {
  [Name in RouteName]: object extends CallInput<Name>
    ? (input?: CallInput<Name>) => Promise<Reply<Name>>
    : (input: CallInput<Name>) => Promise<Reply<Name>>;
};
