import { isIPv6 } from "node:net";

import { convertIPv6ToBinary } from "hono/utils/ipaddr";

import type { Services } from "../services";
import type { Http } from "./handler";

/** The caller's network, as a key for rate limits. */
export function clientAddress({ http, services }: { http: Http; services: Services }): string {
  const { headers, socket } = http.env.incoming;
  const forwarded = String(headers["x-forwarded-for"] ?? "")
    .split(",")
    .filter(Boolean);
  const hops = [...forwarded, socket.remoteAddress ?? ""];
  // Entries further left than our own proxies wrote are whatever the caller claimed.
  const nearest = hops[Math.max(0, hops.length - 1 - services.settings.trustedProxies)] ?? "";
  const address = nearest.trim().replace(/^::ffff:(?=\d+\.)|%.*$/i, "");
  // One IPv6 customer holds a whole /64.
  return isIPv6(address) ? (convertIPv6ToBinary(address) >> 64n).toString(16) : address;
}
