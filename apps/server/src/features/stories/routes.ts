import type { storiesRoutes } from "@fantamates/domain/contract/stories/routes";

import type { Handlers } from "../../http/handler";

export const storiesHandlers: Partial<Handlers<typeof storiesRoutes>> = {};
