import type { SchemasFor } from "../route";
import type { eventsRoutes } from "./routes";

export const eventsSchemas = {} satisfies SchemasFor<typeof eventsRoutes>;
