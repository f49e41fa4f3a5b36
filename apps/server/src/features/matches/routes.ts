import type { matchesRoutes } from "@fantamates/domain/contract/matches/routes";

import type { Handlers } from "../../http/handler";

export const matchesHandlers: Partial<Handlers<typeof matchesRoutes>> = {};
