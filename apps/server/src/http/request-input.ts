import { finished } from "node:stream";

import { ApiError } from "@fantamates/domain/contract/api-error";
import { id, line } from "@fantamates/domain/contract/fields";
import { parseInput } from "@fantamates/domain/contract/problems";
import type { Route, RouteSchemas } from "@fantamates/domain/contract/route";
import { type Language, preferredLanguage } from "@fantamates/domain/rules/languages";
import { LIMITS } from "@fantamates/domain/rules/limits";

import type { Http } from "./handler";

const utf8 = new TextDecoder();
const otherParam = line({ min: 1, max: LIMITS.shortText });

function tooLarge({ sends }: Route): ApiError {
  return sends === "file"
    ? new ApiError("file_too_large", { megabytes: LIMITS.fileBytes / 1024 ** 2 })
    : new ApiError("body_too_large", { kilobytes: LIMITS.jsonBytes / 1024 });
}

/** Reads from Node's own stream: building a web Request around it was a tenth of a write's time. */
function readBytes({ env: { incoming } }: Http, route: Route): Promise<Buffer> {
  const limit = route.sends === "file" ? LIMITS.fileBytes : LIMITS.jsonBytes;
  if (Number(incoming.headers["content-length"]) > limit) throw tooLarge(route);

  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let length = 0;
    incoming.on("data", (chunk: Buffer) => {
      length += chunk.length;
      if (length > limit) reject(tooLarge(route));
      else chunks.push(chunk);
    });
    finished(incoming, (cutShort) =>
      cutShort ? reject(new ApiError("invalid_input")) : resolve(Buffer.concat(chunks)),
    );
  });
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
  if (route.sends === "file") return new Uint8Array(await readBytes(http, route));
  return body && parseInput(body, parseJson(utf8.decode(await readBytes(http, route))));
}

export function requestLanguage(http: Http): Language {
  return preferredLanguage(http.env.incoming.headers["accept-language"]?.split(",") ?? []);
}
