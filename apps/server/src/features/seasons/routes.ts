import type { seasonsRoutes } from "@fantamates/domain/contract/seasons/routes";

import type { Handlers } from "../../http/handler";

export const seasonsHandlers: Partial<Handlers<typeof seasonsRoutes>> = {};
