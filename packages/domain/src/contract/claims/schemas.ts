import type { SchemasFor } from "../route";
import type { claimsRoutes } from "./routes";

export const claimsSchemas = {} satisfies SchemasFor<typeof claimsRoutes>;
