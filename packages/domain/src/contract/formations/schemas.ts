import type { SchemasFor } from "../route";
import type { formationsRoutes } from "./routes";

export const formationsSchemas = {} satisfies SchemasFor<typeof formationsRoutes>;
