import type { votesRoutes } from "@fantamates/domain/contract/votes/routes";

import type { Handlers } from "../../http/handler";

export const votesHandlers: Partial<Handlers<typeof votesRoutes>> = {};
