import type { SchemasFor } from "../route";
import type { exportsRoutes } from "./routes";

export const exportsSchemas = {} satisfies SchemasFor<typeof exportsRoutes>;
