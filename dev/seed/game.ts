import type { BodyInput } from "@fantamates/domain/contract/calls";
import type { Member } from "@fantamates/domain/contract/roster/member";
import type { Modifier } from "@fantamates/domain/rules/lineup";
import { PRESETS } from "@fantamates/domain/rules/presets";
import type { Role } from "@fantamates/domain/rules/roles";
import { suggestLineup } from "@fantamates/domain/rules/suggest-lineup";

import type { Demo, DemoManager, DemoTeam } from "./demo";
import { playedMatches } from "./events";

type Random = Demo["random"];
type Rating = BodyInput<"publishRatings">["ratings"][number];

interface Match {
  teamId: string;
  matchId: string;
}

const MODIFIER_TASTES: Modifier[] = ["captain", "captain", "captain", "gamble", "underdog", "none"];
const GOAL_CHANCE: Record<Role, number> = { GK: 0, DEF: 0.03, MID: 0.08, FWD: 0.22 };

function oneOf<Item>(items: readonly Item[], random: Random): Item | undefined {
  return items[Math.floor(random() * items.length)];
}

export async function saveLineups(
  { coach }: DemoTeam,
  managers: readonly DemoManager[],
  match: Match,
  random: Random,
  calledUp?: readonly Member[],
): Promise<void> {
  const { players, settings } = await coach.api.getLineupBuilder(match);
  const candidates = players.map((player) => ({
    ...player,
    calledUp: calledUp?.some(({ id }) => id === player.id) ?? player.calledUp,
  }));
  for (const { api } of managers) {
    const picks = suggestLineup([], candidates, settings, random) ?? [];
    const modifier = oneOf(MODIFIER_TASTES, random) ?? "none";
    await api.saveLineup({
      ...match,
      body: { picks, modifier, modifierTarget: oneOf(picks, random) },
    });
  }
}

/** Dearer players tend to do better, and a small pitch sees more goals. */
export function rate({ id, role, cost }: Member, isSmallPitch: boolean, random: Random): Rating {
  if (random() < 0.08) return { memberId: id, played: false };
  const times = (chance: number): number =>
    Array.from({ length: isSmallPitch ? 6 : 2 }).filter(() => random() < chance).length;
  const goals = times(GOAL_CHANCE[role]);
  const merit = 4.8 + cost / 20 + goals / 2 + random() * 1.8;
  return {
    memberId: id,
    played: true,
    vote: Math.min(Math.round(merit * 2) / 2, 9),
    goals,
    assists: times(role === "MID" ? 0.1 : 0.04),
    yellow: random() < 0.1,
    red: random() < 0.01,
    ownGoals: times(0.003),
  };
}

async function vote({ coach, managers }: DemoTeam, match: Match, random: Random): Promise<void> {
  const standouts = (await coach.api.getMatch(match)).ratings.slice(0, 3);
  for (const { id, api } of managers.slice(2)) {
    const others = standouts.filter(({ memberId }) => memberId !== id);
    const memberId = oneOf(others, random)?.memberId;
    if (memberId) await api.castVote({ ...match, body: { memberId } });
  }
}

async function playSeason(demoTeam: DemoTeam, random: Random, rateLatest: boolean): Promise<void> {
  const { coach, managers, team, teamId } = demoTeam;
  for await (const { matchId, calledUp, isLatest, kickOff } of playedMatches(demoTeam, random)) {
    const match = { teamId, matchId };
    const remembered = managers.filter((_, at) => at < 4 || random() < 0.93);
    await saveLineups(demoTeam, remembered, match, random, calledUp);

    await kickOff();
    if (rateLatest || !isLatest) {
      const ratings = calledUp.map((player) => rate(player, team.format === 5, random));
      const goalsFor = ratings.reduce((goals, rating) => goals + (rating.goals ?? 0), 0);
      const result =
        team.format === 5 ? null : { goalsFor, goalsAgainst: Math.floor(random() * 4) };
      await coach.api.publishRatings({ ...match, body: { ratings, result } });

      // Votes are taken for two days only, so the match is brought forward while they are cast.
      const startsAt = new Date(Date.now() - 60_000).toISOString();
      await coach.api.updateEvent({ teamId, eventId: matchId, body: { startsAt } });
      await vote(demoTeam, match, random);
      await kickOff();
    }
  }

  const { matches } = await coach.api.listMatches({ teamId });
  const [next, later] = matches.filter((match) => match.status === "scheduled");
  // The test logins come first among the managers: they still have the next lineup to pick.
  if (next) await saveLineups(demoTeam, managers.slice(2), { teamId, matchId: next.id }, random);
  if (later)
    await saveLineups(demoTeam, managers.slice(0, 2), { teamId, matchId: later.id }, random);
}

/** Plays both seasons so far. The club's latest match waits for the coach to rate it. */
export async function seedGame({ club, friends, random }: Demo): Promise<void> {
  await friends.coach.api.updateSettings({ teamId: friends.teamId, body: PRESETS.kickabout });
  await playSeason(club, random, false);
  await playSeason(friends, random, true);
}
