import type { SchemasFor } from "../route";
import type { avatarsRoutes } from "./routes";

export const avatarsSchemas = {} satisfies SchemasFor<typeof avatarsRoutes>;
