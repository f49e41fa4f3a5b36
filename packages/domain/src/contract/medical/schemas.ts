import { z } from "zod";

import { MEDICAL_STATUSES } from "../../rules/medical";
import { person } from "../desk/person";
import { calendarDate, id, optionalNote, problem } from "../fields";
import type { SchemasFor } from "../route";
import type { medicalRoutes } from "./routes";

const checkDetails = z
  .object({ checkDate: calendarDate, expiresOn: calendarDate, note: optionalNote })
  .refine(
    ({ checkDate, expiresOn }) => expiresOn >= checkDate,
    problem("expiry_before_check", "expiresOn"),
  );

const medicalCheck = z.object({
  id,
  checkDate: calendarDate,
  expiresOn: calendarDate,
  note: z.string().nullable(),
});
export type MedicalCheck = z.infer<typeof medicalCheck>;

const medicalStanding = z.object({
  status: z.enum(MEDICAL_STATUSES),
  checkDate: calendarDate.nullable().describe("Of the check that expires last."),
  expiresOn: calendarDate.nullable(),
  exempt: z.boolean(),
  needsCheck: z
    .boolean()
    .describe("False for staff, the exempt, and everyone in a team that records no checks."),
});
export type MedicalStanding = z.infer<typeof medicalStanding>;

const medicalEntry = person.extend(medicalStanding.shape);
export type MedicalEntry = z.infer<typeof medicalEntry>;

export const memberMedical = medicalStanding.extend({
  member: person,
  checks: z.array(medicalCheck).describe("The latest expiry first."),
});
export type MemberMedical = z.infer<typeof memberMedical>;

export const medicalSchemas = {
  listMedical: {
    summary: "Every active member's medical status, the most urgent first.",
    reply: z.object({ members: z.array(medicalEntry) }),
  },
  getMedical: { summary: "A member's medical status and checks.", reply: memberMedical },
  addMedicalCheck: {
    summary: "Records a medical check. Sent again with the same `id`, it is recorded once.",
    body: checkDetails.safeExtend({ id: id.optional() }),
    reply: memberMedical,
  },
  correctMedicalCheck: { summary: "Corrects a medical check.", body: checkDetails },
  deleteMedicalCheck: { summary: "Deletes a medical check." },
} satisfies SchemasFor<typeof medicalRoutes>;
