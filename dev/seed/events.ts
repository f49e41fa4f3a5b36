import { dateIn } from "@fantamates/domain/rules/zoned-time";
import { addHours } from "date-fns/addHours";
import { subMinutes } from "date-fns/subMinutes";

import type { Demo, DemoTeam } from "./demo";
import { scheduleOf, slotStart } from "./schedules";

type Random = Demo["random"];

const REASONS = ["Working late", "Sore ankle", "Away for the weekend", null];

/** Answers for about this share of the players, and gives those who are in. */
async function answerFor(
  { coach, teamId, players }: DemoTeam,
  eventId: string,
  share: number,
  random: Random,
): Promise<string[]> {
  const coming: string[] = [];
  for (const { id: memberId } of players.filter(() => random() < share)) {
    const answer = random() < 0.82 ? "in" : "out";
    const reason = answer === "out" ? REASONS[Math.floor(random() * REASONS.length)] : null;
    await coach.api.setAvailability({ teamId, eventId, memberId, body: { answer, reason } });
    if (answer === "in") coming.push(memberId);
  }
  return coming;
}

async function seedTrainings(demoTeam: DemoTeam, random: Random): Promise<void> {
  const { coach, teamId, team } = demoTeam;
  const { trainingDay, places, played, toPlay } = scheduleOf(demoTeam);
  if (!trainingDay) return;
  const start = (weeks: number): string =>
    slotStart(trainingDay, weeks, team.timeZone).toISOString();

  await coach.api.createEvent({
    teamId,
    body: {
      type: "training",
      startsAt: start(-played.length),
      place: places[0],
      note: "Bring a light and a dark shirt.",
      repeatWeeklyUntil: dateIn(start(toPlay.length), team.timeZone),
    },
  });
  const { events } = await coach.api.listEvents({ teamId });
  const next = events.find(({ startsAt }) => startsAt === start(0));
  if (next) await answerFor(demoTeam, next.id, 0.6, random);
}

async function seedFixtures(demoTeam: DemoTeam, random: Random): Promise<void> {
  const { coach, teamId, team } = demoTeam;
  const { matchDay, lengthMinutes, meetMinutesBefore, places, squadSize, toPlay } =
    scheduleOf(demoTeam);

  for (const [week, opponent] of toPlay.entries()) {
    const startsAt = slotStart(matchDay, week, team.timeZone).toISOString();
    const place = places[week % places.length];
    const { id: matchId } = await coach.api.createEvent({
      teamId,
      body: { type: "match", startsAt, lengthMinutes, opponent, place },
    });
    if (week > 1) continue;

    const coming = await answerFor(demoTeam, matchId, week === 0 ? 0.88 : 0.55, random);
    if (week === 0) {
      const meetAt = subMinutes(startsAt, meetMinutesBefore).toISOString();
      const body = { memberIds: coming.slice(0, squadSize), meetAt };
      await coach.api.setCallups({ teamId, matchId, body });
    }
  }
}

/** Trainings all season, and the matches still to play. */
export async function seedEvents({ club, friends, random }: Demo): Promise<void> {
  for (const team of [club, friends]) {
    await seedTrainings(team, random);
    await seedFixtures(team, random);
  }
}

export interface PlayedMatch {
  matchId: string;
  isLatest: boolean;
  calledUp: DemoTeam["players"];
  /** Moves the match to its day in the past, which locks it, and records the call-up. */
  kickOff: () => Promise<void>;
}

/** The season's past matches, oldest first. Each is still open when given, so that lineups can be saved. */
export async function* playedMatches(
  demoTeam: DemoTeam,
  random: Random,
): AsyncGenerator<PlayedMatch> {
  const { coach, teamId, team, players } = demoTeam;
  const { matchDay, lengthMinutes, places, played, squadSize } = scheduleOf(demoTeam);

  for (const [index, opponent] of played.entries()) {
    const place = places[index % places.length];
    const soon = addHours(new Date(), 1).toISOString();
    const { id: matchId } = await coach.api.createEvent({
      teamId,
      body: { type: "match", startsAt: soon, lengthMinutes, opponent, place },
    });
    const calledUp = players.filter(
      ({ role }) => role === "GK" || random() < squadSize / players.length,
    );

    async function kickOff(): Promise<void> {
      const startsAt = slotStart(matchDay, index - played.length, team.timeZone).toISOString();
      await coach.api.updateEvent({ teamId, eventId: matchId, body: { startsAt } });
      await coach.api.setCallups({
        teamId,
        matchId,
        body: { memberIds: calledUp.map(({ id }) => id) },
      });
    }
    yield { matchId, isLatest: index === played.length - 1, calledUp, kickOff };
  }
}
