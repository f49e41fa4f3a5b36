import type { exportsRoutes } from "@fantamates/domain/contract/exports/routes";

import type { Handlers } from "../../http/handler";

export const exportsHandlers: Partial<Handlers<typeof exportsRoutes>> = {};
