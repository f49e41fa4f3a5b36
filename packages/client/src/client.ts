import type { Api } from "@fantamates/domain/contract/calls";
import type { Route } from "@fantamates/domain/contract/route";
import { routes } from "@fantamates/domain/contract/routes";
import axios, { isAxiosError, type AxiosInstance, type AxiosResponse } from "axios";

import { readChanges, type ChangeListener } from "./change-stream";
import { failureOf, NoAnswerError, type UntrustedErrorReply } from "./failures";
import { createRenewal } from "./renewal";
import { replyOf, requestFor, type AnyCallInput } from "./requests";
import { tokensInMemory, type Tokens, type TokenStore } from "./tokens";

export interface ClientOptions {
  baseUrl: string;
  /** Without tokens, only public calls succeed. */
  tokens?: TokenStore;
  headers?: Record<string, string>;
  timeoutMs?: number;
  language?: () => string;
  /** Told, with each response, by how many milliseconds the server's clock is ahead of ours. */
  onClockOffset?: (offsetMs: number) => void;
  /** Told when the server refuses the session and it cannot be refreshed. */
  onSessionEnded?: () => void;
}

export interface Client {
  /** Each call rejects with `ApiError` when refused, and with `NoAnswerError` when unanswered. */
  api: Api;
  /** Listens for live changes, and settles when the stream ends. */
  listen: (listener: ChangeListener) => Promise<void>;
}

const TIMEOUT_MS = 15_000;

function createHttp(
  { baseUrl, timeoutMs = TIMEOUT_MS, onClockOffset }: ClientOptions,
  currentHeaders: () => Promise<Record<string, string>>,
): AxiosInstance {
  // We set no cookies, and axios would read them all before each request.
  const http = axios.create({ baseURL: baseUrl, timeout: timeoutMs, withXSRFToken: false });

  function readClock(response: AxiosResponse): AxiosResponse {
    const serverTime = Number(response.headers["x-server-time"]);
    if (serverTime) onClockOffset?.(serverTime - Date.now());
    return response;
  }

  http.interceptors.request.use(async (request) => {
    request.headers.set(await currentHeaders());
    return request;
  });
  http.interceptors.response.use(readClock, (error: unknown) => {
    if (!isAxiosError<UntrustedErrorReply>(error)) throw error;
    if (!error.response) throw new NoAnswerError(error.code ?? error.message);
    const { status, data } = readClock(error.response);
    throw failureOf(status, data);
  });
  return http;
}

export function createClient(options: ClientOptions): Client {
  const { baseUrl, tokens = tokensInMemory(), headers, language, onSessionEnded } = options;

  async function currentHeaders(): Promise<Record<string, string>> {
    const held = await tokens.read();
    return {
      ...headers,
      ...(language && { "Accept-Language": language() }),
      ...(held && { Authorization: `Bearer ${held.sessionToken}` }),
    };
  }

  const http = createHttp(options, currentHeaders);
  const send = async (route: Route, input: AnyCallInput): Promise<unknown> =>
    replyOf(route, await http.request(requestFor(route, input)));

  const withRenewal = createRenewal({
    store: tokens,
    refresh: (refreshToken) =>
      send(routes.refreshSession, { body: { refreshToken } }) as Promise<Tokens>,
    onSessionEnded,
  });

  const calls = Object.entries(routes).map(([name, route]) => [
    name,
    (input: AnyCallInput = {}) => withRenewal(() => send(route, input)),
  ]);

  return {
    api: Object.fromEntries(calls) as Api,
    listen: (listener) =>
      withRenewal(async () =>
        readChanges(baseUrl + routes.streamChanges.path, await currentHeaders(), listener),
      ),
  };
}
