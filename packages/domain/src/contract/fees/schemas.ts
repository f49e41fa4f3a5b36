import type { SchemasFor } from "../route";
import type { feesRoutes } from "./routes";

export const feesSchemas = {} satisfies SchemasFor<typeof feesRoutes>;
