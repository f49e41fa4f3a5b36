import type { z } from "zod";

import { member } from "../roster/member";

/** Whom a fee, a medical check or an attendance record is about. */
export const person = member.pick({
  id: true,
  name: true,
  avatarUrl: true,
  isStaff: true,
  active: true,
});
export type Person = z.infer<typeof person>;
