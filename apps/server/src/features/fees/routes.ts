import type { feesRoutes } from "@fantamates/domain/contract/fees/routes";

import type { Handlers } from "../../http/handler";

export const feesHandlers: Partial<Handlers<typeof feesRoutes>> = {};
