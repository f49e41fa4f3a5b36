import type { SchemasFor } from "../route";
import type { medicalRoutes } from "./routes";

export const medicalSchemas = {} satisfies SchemasFor<typeof medicalRoutes>;
