import { randomUUID } from "node:crypto";

import { plusDays } from "@fantamates/domain/rules/calendar-dates";
import { fillShape } from "@fantamates/domain/rules/formation-shapes";
import { dateIn } from "@fantamates/domain/rules/zoned-time";

import type { Demo, DemoTeam } from "./demo";

// Dealt out in roster order, over and over.
const INSTALMENTS = [
  ["60.00"],
  ["150.00"],
  ["75.00", "75.00"],
  [],
  ["150.00"],
  ["50.00", "50.00"],
  ["150.00"],
];
// Days until each player's check expires, in roster order. The rest are valid for months.
const URGENT_MEDICALS = [16, 200, null, -9, 120, 4];

function dayFromNow({ team }: DemoTeam, days: number): string {
  return plusDays(dateIn(new Date(), team.timeZone), days);
}

async function seedFees(club: DemoTeam): Promise<void> {
  const { teamId, coach, players } = club;
  for (const { id: memberId } of players.slice(-1))
    await coach.api.setExemptions({ teamId, memberId, body: { fees: true } });
  await coach.api.setTeamFee({ teamId, body: { amountDue: "150.00" } });

  for (const [place, { id: memberId }] of players.slice(0, -1).entries()) {
    for (const [turn, amount] of (INSTALMENTS[place % INSTALMENTS.length] ?? []).entries()) {
      const paidOn = dayFromNow(club, -90 + 2 * place + 40 * turn);
      const note = (place + turn) % 2 === 0 ? "Cash, at training" : "Bank transfer";
      await coach.api.addPayment({
        teamId,
        memberId,
        body: { id: randomUUID(), amount, paidOn, note },
      });
    }
  }
}

async function seedMedicals(club: DemoTeam): Promise<void> {
  const { teamId, coach, players } = club;
  for (const [place, { id: memberId }] of players.entries()) {
    const daysLeft = URGENT_MEDICALS[place];
    if (daysLeft === null) continue;
    for (const yearsAgo of place % 3 === 0 ? [1, 0] : [0]) {
      const expiresOn = dayFromNow(club, (daysLeft ?? 60 + 12 * place) - 365 * yearsAgo);
      const note = place % 4 === 0 ? "Certificate is in the club office" : null;
      await coach.api.addMedicalCheck({
        teamId,
        memberId,
        body: { checkDate: plusDays(expiresOn, -365), expiresOn, note },
      });
    }
  }
}

async function seedAttendance(
  { teamId, coach, players }: DemoTeam,
  random: Demo["random"],
): Promise<void> {
  const keenness = players.map(({ id }) => ({ memberId: id, chance: 0.5 + random() / 2 }));
  const { trainings } = await coach.api.getSeasonAttendance({ teamId });
  // The latest is left for the coach to record.
  for (const { id: eventId } of trainings.slice(1)) {
    const entries = keenness.map(({ memberId, chance }) => ({
      memberId,
      present: random() < chance,
    }));
    await coach.api.saveAttendance({
      teamId,
      eventId,
      body: { entries: [...entries, { memberId: coach.id, present: true }] },
    });
  }
}

const PLANS = {
  "Plan A": { DEF: 4, MID: 4, FWD: 2 },
  "If we lead": { DEF: 4, DM: 2, AM: 3, FWD: 1 },
};

async function seedFormations({ teamId, coach }: DemoTeam): Promise<void> {
  const { events } = await coach.api.listEvents({ teamId });
  const matchId = events.find(({ type, status }) => type === "match" && status === "scheduled")?.id;
  if (!matchId) throw new Error("The demo club needs a match that is still to be played.");
  const { players } = await coach.api.listFormations({ teamId, matchId });
  for (const [name, shape] of Object.entries(PLANS)) {
    const body = { name, items: fillShape(shape, players) };
    await coach.api.saveFormation({ teamId, matchId, formationId: randomUUID(), body });
  }
}

/** The five-a-side friends keep none of these records, and so show the empty screens. */
export async function seedClub({ club, random }: Demo): Promise<void> {
  await seedFees(club);
  await seedMedicals(club);
  await seedAttendance(club, random);
  await seedFormations(club);
}
