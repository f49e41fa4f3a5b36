import { createClient, type Client, type ClientOptions } from "@fantamates/client";

export interface Backend {
  /** The server's origin, which also serves the web app. */
  url: string;
  connect: (options: Omit<ClientOptions, "baseUrl">) => Client;
}

export function backendAt(address: string): Backend {
  const url = address.replace(/\/+$/, "");
  return { url, connect: (options) => createClient({ ...options, baseUrl: url }) };
}
