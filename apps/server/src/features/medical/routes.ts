import type { medicalRoutes } from "@fantamates/domain/contract/medical/routes";

import type { Handlers } from "../../http/handler";

export const medicalHandlers: Partial<Handlers<typeof medicalRoutes>> = {};
