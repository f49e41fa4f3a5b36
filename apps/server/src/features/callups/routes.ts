import type { callupsRoutes } from "@fantamates/domain/contract/callups/routes";

import type { Handlers } from "../../http/handler";

export const callupsHandlers: Partial<Handlers<typeof callupsRoutes>> = {};
