import { addHours } from "date-fns/addHours";

import { type DemoTeam, seededRandom } from "./demo";
import { rate, saveLineups } from "./game";
import { scheduleOf, slotStart } from "./schedules";
import { seasonLabel } from "./teams";

const MATCHES = 3;
const WEEKS_AGO = 55;

/** A short season that leaves a champion and two unpaid fees, and then the start of this one. */
export async function seedLastSeason(club: DemoTeam): Promise<void> {
  const { coach, managers, players, team, teamId } = club;
  const { matchDay, places, played } = scheduleOf(club);
  const random = seededRandom();

  for (const [week, opponent] of played.slice(0, MATCHES).entries()) {
    const soon = addHours(new Date(), 1).toISOString();
    const { id: matchId } = await coach.api.createEvent({
      teamId,
      body: { type: "match", startsAt: soon, opponent, place: places[week] },
    });
    await saveLineups(club, managers, { teamId, matchId }, random);
    const startsAt = slotStart(matchDay, week - WEEKS_AGO, team.timeZone).toISOString();
    await coach.api.updateEvent({ teamId, eventId: matchId, body: { startsAt } });
    const ratings = players.map((player) => rate(player, false, random));
    await coach.api.publishRatings({ teamId, matchId, body: { ratings } });
  }
  for (const { id: memberId } of players.slice(3, 5))
    await coach.api.setFee({ teamId, memberId, body: { amountDue: "40.00" } });
  await coach.api.startSeason({ teamId, body: { label: seasonLabel(0) } });
}
