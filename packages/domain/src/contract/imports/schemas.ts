import type { SchemasFor } from "../route";
import type { importsRoutes } from "./routes";

export const importsSchemas = {} satisfies SchemasFor<typeof importsRoutes>;
