import { ApiError } from "@fantamates/domain/contract/api-error";
import { id, line } from "@fantamates/domain/contract/fields";
import { parseInput } from "@fantamates/domain/contract/problems";
import type { Route, RouteSchemas } from "@fantamates/domain/contract/route";
import { type Language, preferredLanguage } from "@fantamates/domain/rules/languages";
import { LIMITS } from "@fantamates/domain/rules/limits";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import type { Http, HttpEnv } from "./handler";

const otherParam = line({ min: 1, max: LIMITS.shortText });

export function limitBody(route: Route): MiddlewareHandler<HttpEnv> {
  const maxSize = route.sends === "file" ? LIMITS.fileBytes : LIMITS.jsonBytes;
  const refuse = (): never => {
    throw route.sends === "file"
      ? new ApiError("file_too_large", { megabytes: maxSize / 1024 ** 2 })
      : new ApiError("body_too_large", { kilobytes: maxSize / 1024 });
  };
  const limitWhileReading = bodyLimit({ maxSize, onError: refuse });

  // Hono's limiter wraps the body in a web stream, which a stated length makes needless.
  return (http, next) => {
    const length = http.env.incoming.headers["content-length"];
    if (length === undefined) return limitWhileReading(http, next);
    return Number(length) > maxSize ? refuse() : next();
  };
}

export function readParams(http: Http): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, text] of Object.entries<string>(http.req.param())) {
    const { data } = (name.endsWith("Id") ? id : otherParam).safeParse(text);
    if (data === undefined) throw new ApiError("not_found");
    params[name] = data;
  }
  return params;
}

function parseJson(text: string): unknown {
  try {
    return text === "" ? {} : JSON.parse(text);
  } catch {
    throw new ApiError("invalid_json");
  }
}

export async function readBody(http: Http, route: Route, { body }: RouteSchemas): Promise<unknown> {
  if (route.sends === "file") return new Uint8Array(await http.req.arrayBuffer());
  return body && parseInput(body, parseJson(await http.req.text()));
}

export function requestLanguage(http: Http): Language {
  return preferredLanguage(http.env.incoming.headers["accept-language"]?.split(",") ?? []);
}
