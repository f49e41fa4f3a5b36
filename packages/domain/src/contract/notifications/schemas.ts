import type { SchemasFor } from "../route";
import type { notificationsRoutes } from "./routes";

export const notificationsSchemas = {} satisfies SchemasFor<typeof notificationsRoutes>;
