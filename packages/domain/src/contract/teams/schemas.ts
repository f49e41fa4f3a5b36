import type { SchemasFor } from "../route";
import type { teamsRoutes } from "./routes";

export const teamsSchemas = {} satisfies SchemasFor<typeof teamsRoutes>;
