import type { formationsRoutes } from "@fantamates/domain/contract/formations/routes";

import type { Handlers } from "../../http/handler";

export const formationsHandlers: Partial<Handlers<typeof formationsRoutes>> = {};
