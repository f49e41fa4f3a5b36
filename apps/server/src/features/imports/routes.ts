import type { importsRoutes } from "@fantamates/domain/contract/imports/routes";

import type { Handlers } from "../../http/handler";

export const importsHandlers: Partial<Handlers<typeof importsRoutes>> = {};
