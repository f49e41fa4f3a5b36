import type { SchemasFor } from "../route";
import type { callupsRoutes } from "./routes";

export const callupsSchemas = {} satisfies SchemasFor<typeof callupsRoutes>;
