import type { SchemasFor } from "../route";
import type { availabilityRoutes } from "./routes";

export const availabilitySchemas = {} satisfies SchemasFor<typeof availabilityRoutes>;
