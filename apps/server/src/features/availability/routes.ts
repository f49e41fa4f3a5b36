import type { availabilityRoutes } from "@fantamates/domain/contract/availability/routes";

import type { Handlers } from "../../http/handler";

export const availabilityHandlers: Partial<Handlers<typeof availabilityRoutes>> = {};
