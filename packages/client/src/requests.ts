import type { Route } from "@fantamates/domain/contract/route";
import type { AxiosRequestConfig, AxiosResponse } from "axios";

import { NoAnswerError } from "./failures";

export interface AnyCallInput {
  query?: unknown;
  body?: unknown;
  [parameter: string]: unknown;
}

const UPLOAD_TIMEOUT_MS = 120_000;

export function requestFor(route: Route, input: AnyCallInput): AxiosRequestConfig {
  const url = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(input[name])),
  );
  const request = { method: route.method, url, params: input.query, data: input.body };
  if (!(input.body instanceof Uint8Array)) return request;
  return {
    ...request,
    // axios sends a view's whole underlying buffer, so the bytes get one of their own.
    data: new Uint8Array(input.body).buffer,
    headers: { "Content-Type": "application/octet-stream" },
    timeout: UPLOAD_TIMEOUT_MS,
  };
}

export function replyOf(route: Route, { data }: AxiosResponse<unknown>): unknown {
  if (route.returns || typeof data !== "string") return data;
  if (data === "") return undefined;
  throw new NoAnswerError("a page came back in place of JSON");
}
