import type { SchemasFor } from "../route";
import type { votesRoutes } from "./routes";

export const votesSchemas = {} satisfies SchemasFor<typeof votesRoutes>;
