import type { SchemasFor } from "../route";
import type { matchesRoutes } from "./routes";

export const matchesSchemas = {} satisfies SchemasFor<typeof matchesRoutes>;
