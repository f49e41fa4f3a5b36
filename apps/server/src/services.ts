import type { Logger } from "pino";

import type { Database } from "./db/tables";
import type { ChangeFeed } from "./features/live/change-feed";
import type { PushGateway } from "./features/notifications/push-gateway";
import type { Throttle } from "./http/throttle";
import type { Mailer } from "./mail/mailer";
import type { Settings } from "./settings";

export interface Services {
  settings: Settings;
  db: Database;
  log: Logger;
  mailer: Mailer;
  throttle: Throttle;
  changes: ChangeFeed;
  pushGateway?: PushGateway;
}
