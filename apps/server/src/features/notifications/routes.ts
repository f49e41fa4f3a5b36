import type { notificationsRoutes } from "@fantamates/domain/contract/notifications/routes";

import type { Handlers } from "../../http/handler";

export const notificationsHandlers: Partial<Handlers<typeof notificationsRoutes>> = {};
