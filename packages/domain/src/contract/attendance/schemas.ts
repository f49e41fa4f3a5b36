import type { SchemasFor } from "../route";
import type { attendanceRoutes } from "./routes";

export const attendanceSchemas = {} satisfies SchemasFor<typeof attendanceRoutes>;
