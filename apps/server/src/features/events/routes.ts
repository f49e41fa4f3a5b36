import type { eventsRoutes } from "@fantamates/domain/contract/events/routes";

import type { Handlers } from "../../http/handler";

export const eventsHandlers: Partial<Handlers<typeof eventsRoutes>> = {};
