import type { RateLimit } from "../../http/throttle";

const HOUR = 60;
const DAY = 24 * HOUR;

// A network's limits leave room for a whole club on one Wi-Fi. The tight ones pair a network with
// an address, so that a stranger uses up only their own tries.
export const ACCOUNT_LIMITS = {
  registrationsFromNetwork: { name: "register", tries: 300, minutes: 10 },
  failuresFromNetwork: { name: "sign-in", tries: 300, minutes: 10 },
  wrongPasswordsFromNetworkForAddress: { name: "password-pair", tries: 10, minutes: 10 },
  wrongPasswordsForAddress: { name: "password", tries: 100, minutes: HOUR },
  linksFromNetwork: { name: "link-network", tries: 150, minutes: 10 },
  linksFromNetworkToAddress: { name: "link-pair", tries: 5, minutes: HOUR },
  dailyLinksFromNetworkToAddress: { name: "link-pair-daily", tries: 10, minutes: DAY },
  linksToAddress: { name: "link", tries: 15, minutes: DAY },
  confirmationsFromAccount: { name: "confirmation-account", tries: 5, minutes: HOUR },
  confirmationsToAddress: { name: "confirmation", tries: 10, minutes: DAY },
} satisfies Record<string, RateLimit>;
