import type { attendanceRoutes } from "@fantamates/domain/contract/attendance/routes";

import type { Handlers } from "../../http/handler";

export const attendanceHandlers: Partial<Handlers<typeof attendanceRoutes>> = {};
