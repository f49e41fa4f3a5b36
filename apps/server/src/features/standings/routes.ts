import type { standingsRoutes } from "@fantamates/domain/contract/standings/routes";

import type { Handlers } from "../../http/handler";

export const standingsHandlers: Partial<Handlers<typeof standingsRoutes>> = {};
