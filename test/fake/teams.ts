import { randomInt, randomUUID } from "node:crypto";

import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Member } from "@fantamates/domain/contract/roster/member";
import { drawInviteCode, readInviteCode } from "@fantamates/domain/rules/invite-code";
import { DEFAULT_COST, DEFAULT_ROLE } from "@fantamates/domain/rules/roles";
import { defaultSettings } from "@fantamates/domain/rules/settings";

import type { FakeClub, FakeHandlers, FakeUser } from "./world";

function addMember(club: FakeClub, details: Partial<Member> & { name: string }) {
  const member: Member = {
    id: randomUUID(),
    avatarUrl: null,
    role: DEFAULT_ROLE,
    cost: DEFAULT_COST,
    isAdmin: false,
    isStaff: false,
    hasAccount: false,
    active: true,
    ...details,
  };
  club.members.push(member);
  return member;
}

function membershipIn(club: FakeClub, user: FakeUser) {
  const isAdmin = club.members.length === 0;
  const member =
    club.memberOfUser.get(user.id) ??
    addMember(club, { name: user.displayName, hasAccount: true, isAdmin });
  club.memberOfUser.set(user.id, member);
  const inviteCode = member.isAdmin ? club.team.inviteCode : undefined;
  return { team: { ...club.team, inviteCode }, member };
}

export const teamHandlers: FakeHandlers = {
  getMe: ({ world, user }) => ({
    user,
    memberships: [...world.clubs.values()]
      .filter((club) => club.memberOfUser.has(user.id))
      .map((club) => membershipIn(club, user)),
  }),

  createTeam({ world, user, body: { name, format, season, timeZone } }) {
    const team = {
      ...defaultSettings(format),
      id: randomUUID(),
      name,
      format,
      seasonId: randomUUID(),
      season,
      timeZone,
      currency: "EUR",
      settingsLocked: false,
      inviteCode: drawInviteCode(randomInt),
    };
    const club: FakeClub = { team, members: [], memberOfUser: new Map(), matches: new Map() };
    world.clubs.set(team.id, club);
    return membershipIn(club, user);
  },

  joinTeam({ world, user, body }) {
    const code = readInviteCode(body.code);
    const club = [...world.clubs.values()].find(({ team }) => team.inviteCode === code);
    if (!club) throw new ApiError("code_not_found");
    return membershipIn(club, user);
  },

  addMember: ({ club, body }) => addMember(club, body),
};
