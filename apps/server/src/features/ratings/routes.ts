import type { ratingsRoutes } from "@fantamates/domain/contract/ratings/routes";

import type { Handlers } from "../../http/handler";

export const ratingsHandlers: Partial<Handlers<typeof ratingsRoutes>> = {};
