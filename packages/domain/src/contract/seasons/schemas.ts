import type { SchemasFor } from "../route";
import type { seasonsRoutes } from "./routes";

export const seasonsSchemas = {} satisfies SchemasFor<typeof seasonsRoutes>;
