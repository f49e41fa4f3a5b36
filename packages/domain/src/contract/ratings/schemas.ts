import type { SchemasFor } from "../route";
import type { ratingsRoutes } from "./routes";

export const ratingsSchemas = {} satisfies SchemasFor<typeof ratingsRoutes>;
