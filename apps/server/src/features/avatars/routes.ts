import type { avatarsRoutes } from "@fantamates/domain/contract/avatars/routes";

import type { Handlers } from "../../http/handler";

export const avatarsHandlers: Partial<Handlers<typeof avatarsRoutes>> = {};
