import type { teamsRoutes } from "@fantamates/domain/contract/teams/routes";

import type { Handlers } from "../../http/handler";

export const teamsHandlers: Partial<Handlers<typeof teamsRoutes>> = {};
