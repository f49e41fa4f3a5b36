import type { SchemasFor } from "../route";
import type { lineupsRoutes } from "./routes";

export const lineupsSchemas = {} satisfies SchemasFor<typeof lineupsRoutes>;
