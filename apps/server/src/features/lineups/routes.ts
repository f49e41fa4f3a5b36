import type { lineupsRoutes } from "@fantamates/domain/contract/lineups/routes";

import type { Handlers } from "../../http/handler";

export const lineupsHandlers: Partial<Handlers<typeof lineupsRoutes>> = {};
