import { z } from "zod";

import { FEE_STATUSES } from "../../rules/fees";
import { toCents } from "../../rules/money";
import { readAmount } from "../../rules/typed-amount";
import { person } from "../desk/person";
import { calendarDate, id, optionalNote, problem, seasonQuery } from "../fields";
import type { SchemasFor } from "../route";
import type { feesRoutes } from "./routes";

const typedAmount = z
  .string()
  .describe('Such as "86.40", up to 99999.99. A decimal comma is read too.')
  .transform((text, context) => {
    const reading = readAmount(text);
    if ("amount" in reading) return reading.amount;
    context.issues.push({ code: "custom", message: `amount_${reading.problem}`, input: text });
    return z.NEVER;
  });

const paymentDetails = z.object({
  amount: typedAmount.refine((amount) => toCents(amount) > 0, problem("amount_zero")),
  paidOn: calendarDate,
  note: optionalNote,
});

const payment = z.object({
  id,
  amount: z.string(),
  paidOn: calendarDate,
  note: z.string().nullable(),
});
export type Payment = z.infer<typeof payment>;

export const money = z.object({ amount: z.string(), currency: z.string() });

const season = z.object({ id, label: z.string() });

const feeStanding = z.object({
  amountDue: z.string().nullable(),
  amountPaid: z.string(),
  outstanding: z.string(),
  status: z.enum(FEE_STATUSES),
  arrears: z.array(money.extend({ season })).describe("Still owed from earlier seasons."),
  exempt: z.boolean(),
});
export type FeeStanding = z.infer<typeof feeStanding>;

export const memberFee = feeStanding.extend({
  member: person,
  season,
  currency: z.string(),
  payments: z.array(payment).describe("The latest first."),
});
export type MemberFee = z.infer<typeof memberFee>;

const teamFees = z.object({
  season,
  seasons: z.array(season).describe("All of the team's, the latest first."),
  currency: z.string(),
  collected: z.string(),
  outstanding: z.string(),
  members: z.array(person.extend(feeStanding.shape)),
});
export type TeamFees = z.infer<typeof teamFees>;

export const feesSchemas = {
  listFees: {
    summary: "A season's fees and their totals. Those who left are listed if they paid or owe.",
    query: seasonQuery,
    reply: teamFees,
  },
  setTeamFee: {
    summary: "Sets this season's amount due from every active member, except staff and the exempt.",
    body: z.object({
      amountDue: typedAmount,
      keepExisting: z.boolean().default(false).describe("Leaves amounts already set as they are."),
    }),
  },
  getFee: {
    summary: "A member's fee for a season, with its payments.",
    query: seasonQuery,
    reply: memberFee,
  },
  setFee: {
    summary: "Sets the amount due from a member. Null clears it and keeps the payments.",
    query: seasonQuery,
    body: z.object({ amountDue: typedAmount.nullable() }),
    reply: memberFee,
  },
  addPayment: {
    summary: "Records a payment. Sent again with the same `id`, it is recorded once.",
    query: seasonQuery,
    body: z.object({ id, ...paymentDetails.shape }),
    reply: memberFee,
  },
  correctPayment: { summary: "Corrects a payment of any season.", body: paymentDetails },
  deletePayment: { summary: "Deletes a payment of any season." },
} satisfies SchemasFor<typeof feesRoutes>;
