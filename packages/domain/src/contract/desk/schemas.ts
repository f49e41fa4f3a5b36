import type { SchemasFor } from "../route";
import type { deskRoutes } from "./routes";

export const deskSchemas = {} satisfies SchemasFor<typeof deskRoutes>;
