import type { accountsRoutes } from "@fantamates/domain/contract/accounts/routes";

import type { Handlers } from "../../http/handler";

export const accountsHandlers: Partial<Handlers<typeof accountsRoutes>> = {};
