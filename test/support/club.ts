import { randomUUID } from "node:crypto";

import { httpClient } from "./http";

export const PASSWORD = "a long password";

interface Reachable {
  url: string;
}

export const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

export async function signUp({ url }: Reachable, displayName = "Anna Verdi") {
  const email = `${randomUUID()}@example.com`;
  const session = await httpClient(url).api.register({
    body: { email, password: PASSWORD, displayName },
  });
  return { ...httpClient(url, session.sessionToken), ...session, email };
}

export async function joinClub(server: Reachable, code: string, name = "Luca Rossi") {
  const person = await signUp(server, name);
  const { member } = await person.api.joinTeam({ body: { code } });
  return { ...person, memberId: member.id };
}

/** A five-a-side team with only its creator in it. */
export async function createEmptyClub(server: Reachable, name = "ASD Aurora") {
  const person = await signUp(server, "Carla Conti");
  const { team, member } = await person.api.createTeam({
    body: { name, format: 5, season: "2026/27", timeZone: "Europe/Rome" },
  });
  const teamId = team.id;
  const coach = { ...person, memberId: member.id };

  return {
    team,
    teamId,
    code: team.inviteCode!,
    coach,
    async addMatch(startsAt = inHours(72), opponent = "Real Navigli") {
      const match = await coach.api.createEvent({
        teamId,
        body: { type: "match", startsAt, opponent },
      });
      return match.id;
    },
    async kickOff(eventId: string, hoursAgo = 0.01) {
      await coach.api.updateEvent({ teamId, eventId, body: { startsAt: inHours(-hoursAgo) } });
    },
  };
}

const SQUAD = [
  { name: "Gigi Ferri", role: "GK" },
  { name: "Samir Haddad", role: "DEF" },
  { name: "Tom Keller", role: "MID" },
  { name: "Pietro Gallo", role: "MID" },
  { name: "Marco Bianchi", role: "FWD" },
] as const;

/** A coach, one player with an account, and five without who make a valid lineup: `picks`. */
export async function createClub(server: Reachable, name?: string) {
  const club = await createEmptyClub(server, name);
  const { teamId, coach } = club;
  const player = await joinClub(server, club.code);
  const picks: string[] = [];
  for (const body of SQUAD) picks.push((await coach.api.addMember({ teamId, body })).id);

  return { ...club, player, picks };
}

export type Club = Awaited<ReturnType<typeof createClub>>;
export type Person = Club["player"];
