import type { deskRoutes } from "@fantamates/domain/contract/desk/routes";

import type { Handlers } from "../../http/handler";

export const deskHandlers: Partial<Handlers<typeof deskRoutes>> = {};
