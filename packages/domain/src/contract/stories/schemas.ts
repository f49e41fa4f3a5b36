import type { SchemasFor } from "../route";
import type { storiesRoutes } from "./routes";

export const storiesSchemas = {} satisfies SchemasFor<typeof storiesRoutes>;
