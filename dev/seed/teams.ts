import type { Member } from "@fantamates/domain/contract/roster/member";
import { subMonths } from "date-fns/subMonths";

import type { AccountOf } from "./accounts";
import type { DemoManager, DemoTeam } from "./demo";
import type { Roster, RosterEntry } from "./rosters";

/** A season runs from July, as in 2026/27. */
export function seasonLabel(yearsAgo: number): string {
  const firstYear = subMonths(new Date(), 6).getFullYear() - yearsAgo;
  return `${firstYear}/${String(firstYear + 1).slice(2)}`;
}

export async function seedTeam(
  roster: Roster,
  accountOf: AccountOf,
  season: string,
): Promise<DemoTeam> {
  const admin = await accountOf(roster.coach);
  const { name, format } = roster;
  const { team, member: creator } = await admin.createTeam({
    body: { name, format, season, timeZone: "Europe/Rome" },
  });
  const teamId = team.id;

  async function describe(member: Member, entry: RosterEntry): Promise<Member> {
    const body = { role: entry.role, cost: entry.cost, isStaff: entry.isStaff ?? false };
    await admin.updateMember({ teamId, memberId: member.id, body });
    return { ...member, ...body };
  }

  const coach = {
    ...(await describe(creator, roster.coach)),
    email: roster.coach.email,
    api: admin,
  };
  const managers: DemoManager[] = [coach];
  const members: Member[] = [coach];
  for (const { email, ...entry } of roster.others) {
    if (!email) {
      members.push(await admin.addMember({ teamId, body: entry }));
      continue;
    }
    const api = await accountOf({ name: entry.name, email });
    const joined = await api.joinTeam({ body: { code: team.inviteCode ?? "" } });
    const member = await describe(joined.member, entry);
    members.push(member);
    managers.push({ ...member, email, api });
  }
  return { team, teamId, coach, managers, players: members.filter(({ isStaff }) => !isStaff) };
}
