import { randomInt } from "node:crypto";

import type { Api, RouteName } from "@fantamates/domain/contract/calls";
import type { Route, RouteSchemas } from "@fantamates/domain/contract/route";
import { routes } from "@fantamates/domain/contract/routes";
import { schemas } from "@fantamates/domain/contract/schemas";

export interface LooseInput {
  body?: unknown;
  query?: object;
  headers?: Record<string, string>;
  [param: string]: unknown;
}

function addressOf(url: string, route: Route, input: LooseInput) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(input[name])));
  const query = Object.entries(input.query ?? {}).filter(([, value]) => value !== undefined);
  return `${url}${path}?${new URLSearchParams(query).toString()}`;
}

/** One device on a network of its own, talking plain HTTP. */
export function httpClient(url: string, token?: string) {
  const network = `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`;

  /** Sends anything and reports what came back. A string or bytes go as they are. */
  async function attempt(name: RouteName, input: LooseInput = {}) {
    const { body } = input;
    const response = await fetch(addressOf(url, routes[name], input), {
      method: routes[name].method,
      headers: {
        "content-type":
          body instanceof Uint8Array ? "application/octet-stream" : "application/json",
        "x-forwarded-for": network,
        ...(token && { authorization: `Bearer ${token}` }),
        ...input.headers,
      },
      body:
        typeof body === "string" || body instanceof Uint8Array
          ? Buffer.from(body)
          : JSON.stringify(body),
    });
    const isJson = response.headers.get("content-type")?.startsWith("application/json");
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const reply = isJson ? JSON.parse(text) : text || undefined;
    const code: string | undefined = reply?.error?.code;
    return { status: response.status, headers: response.headers, body: reply, bytes, code };
  }

  async function succeed(name: RouteName, input?: LooseInput) {
    const { status, body } = await attempt(name, input);
    if (status >= 300) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    (schemas[name] as RouteSchemas).reply?.parse(body);
    return body;
  }

  /** Typed calls that must succeed, each reply checked against the contract. */
  const api = Object.fromEntries(
    Object.keys(routes).map((name) => [
      name,
      (input?: LooseInput) => succeed(name as RouteName, input),
    ]),
  ) as unknown as Api;

  return { api, attempt };
}

export type HttpClient = ReturnType<typeof httpClient>;
