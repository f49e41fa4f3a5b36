import type { Logger } from "pino";

import type { Database } from "./db/tables";
import type { FileReader } from "./features/imports/file-reader";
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
  fileReaderFor: (userId: string) => FileReader;
  changes: ChangeFeed;
  pushGateway?: PushGateway;
}
