import { z } from "zod";

import { cost, id, role } from "../fields";

export const member = z.object({
  id,
  name: z.string(),
  avatarUrl: z.string().nullable().describe("A path on this server."),
  role,
  cost,
  isAdmin: z.boolean(),
  isStaff: z.boolean(),
  hasAccount: z.boolean(),
  active: z.boolean(),
});
export type Member = z.infer<typeof member>;
