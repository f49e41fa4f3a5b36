import type { rosterRoutes } from "@fantamates/domain/contract/roster/routes";

import type { Handlers } from "../../http/handler";

export const rosterHandlers: Partial<Handlers<typeof rosterRoutes>> = {};
