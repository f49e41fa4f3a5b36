import type { claimsRoutes } from "@fantamates/domain/contract/claims/routes";

import type { Handlers } from "../../http/handler";

export const claimsHandlers: Partial<Handlers<typeof claimsRoutes>> = {};
