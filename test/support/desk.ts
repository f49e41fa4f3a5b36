import { randomUUID } from "node:crypto";

import { plusDays } from "@fantamates/domain/rules/calendar-dates";
import { dateIn } from "@fantamates/domain/rules/zoned-time";

import { type Club, inHours } from "./club";

export const inDays = (days: number) => plusDays(dateIn(new Date(), "Europe/Rome"), days);

export const aPayment = (amount: string, note?: string) => ({
  id: randomUUID(),
  amount,
  paidOn: "2026-10-01",
  note,
});

/** The coach's usual record-keeping, in few words. */
export function deskOf({ teamId, coach: { api } }: Pick<Club, "teamId" | "coach">) {
  return {
    charge: (memberId: string, amountDue: string | null) =>
      api.setFee({ teamId, memberId, body: { amountDue } }),
    pay: (memberId: string, amount: string, note?: string) =>
      api.addPayment({ teamId, memberId, body: aPayment(amount, note) }),
    examine: (memberId: string, daysLeft: number, note?: string) =>
      api.addMedicalCheck({
        teamId,
        memberId,
        body: { checkDate: inDays(daysLeft - 365), expiresOn: inDays(daysLeft), note },
      }),
    mark: (eventId: string, memberId: string, present: boolean) =>
      api.saveAttendance({ teamId, eventId, body: { entries: [{ memberId, present }] } }),
    addTraining: async (hours: number) =>
      (await api.createEvent({ teamId, body: { type: "training", startsAt: inHours(hours) } })).id,
  };
}
