import type { SchemasFor } from "../route";
import type { standingsRoutes } from "./routes";

export const standingsSchemas = {} satisfies SchemasFor<typeof standingsRoutes>;
