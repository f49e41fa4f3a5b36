import type { SchemasFor } from "../route";
import type { rosterRoutes } from "./routes";

export const rosterSchemas = {} satisfies SchemasFor<typeof rosterRoutes>;
