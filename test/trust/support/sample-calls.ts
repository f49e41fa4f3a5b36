import type { BodyInput, RouteName } from "@fantamates/domain/contract/calls";
import type { Route, RouteSchemas } from "@fantamates/domain/contract/route";
import { routes } from "@fantamates/domain/contract/routes";
import { schemas } from "@fantamates/domain/contract/schemas";

import { inHours, PASSWORD } from "../../support/club";
import type { LooseInput } from "../../support/http";
import type { FurnishedClub } from "./furnished-club";

export const everyRoute = (Object.keys(routes) as RouteName[]).map((name) => ({
  name,
  ...(routes[name] as Route),
  ...(schemas[name] as RouteSchemas),
}));

type DescribedRoute = (typeof everyRoute)[number];

function sampleBodies(club: FurnishedClub): { [Name in RouteName]?: BodyInput<Name> } {
  const { picks, player, code } = club;
  const { email, memberId } = player;
  return {
    register: { email: "new@example.com", password: PASSWORD, displayName: "Nina Neri" },
    login: { email, password: PASSWORD },
    requestMagicLink: { email },
    verifyMagicLink: { email, code: "123456" },
    confirmEmailWithPassword: { token: "unknown", password: PASSWORD },
    refreshSession: { refreshToken: "unknown" },
    signOut: {},
    signOutByKey: { key: "unknown" },
    updateProfile: { displayName: "Nina Neri" },
    setPassword: { password: PASSWORD, currentPassword: PASSWORD },
    correctEmail: { email: "other@example.com" },
    confirmEmail: { token: "unknown" },
    requestEmailChange: { email: "moved@example.com", password: PASSWORD },
    confirmEmailChange: { email: "moved@example.com", code: "123456" },
    deleteAccount: { password: "not the password" },
    markNotificationsRead: {},
    setMailSwitches: { lineups: false },
    registerPushToken: { token: "a phone" },
    createTeam: { name: "Calcetto", season: "2027", timeZone: "Europe/Rome", format: 5 },
    joinTeam: { code },
    updateTeam: { name: "Aurora 1923" },
    updateSettings: { budget: 90, lineupSize: 5, roleSlots: club.team.roleSlots },
    startSeason: { label: "2027/28" },
    addMember: { name: "Nina Neri" },
    updateMember: { role: "DEF" },
    updatePlayers: { changes: [{ memberId, cost: 12 }] },
    createEvent: { id: club.ids.eventId, type: "training", startsAt: club.training.startsAt },
    updateEvent: { place: "Campo Lambrate" },
    setAvailability: { answer: "out" },
    setCallups: { memberIds: picks },
    saveAttendance: { entries: [{ memberId, present: true }] },
    saveFormation: club.formation,
    saveLineup: { picks, modifier: "captain", modifierTarget: picks[4] },
    publishRatings: { ratings: club.ratings, result: { goalsFor: 0, goalsAgainst: 1 } },
    castVote: { memberId: picks[0]! },
    setTeamFee: { amountDue: "60.00" },
    setFee: { amountDue: "60.00" },
    addPayment: club.payment,
    correctPayment: { amount: "25.00", paidOn: "2026-10-01" },
    addMedicalCheck: club.check,
    correctMedicalCheck: { checkDate: "2026-09-02", expiresOn: "2099-09-02" },
    setOwnClaim: { playerId: club.guest.id },
    linkMember: { playerId: club.guest.id },
    linkMembers: { links: [{ memberId: club.player.memberId, playerId: club.guest.id }] },
    previewRoster: Buffer.from("name,role\nNina Neri,GK"),
    previewFixtures: Buffer.from("date,time,opponent\n2099-03-21,15:00,Old Boys"),
    importRoster: { rows: [{ name: "Nina Neri" }] },
    importFixtures: { rows: [{ startsAt: inHours(200), moveEventId: club.ids.matchId }] },
    setExemptions: { fees: true },
  };
}

/** Where a route needs another record than the usual one of its kind. */
function particulars(club: FurnishedClub): { [Name in RouteName]?: LooseInput } {
  const scored = { matchId: club.scoredId };
  return {
    getInvitation: { query: { code: club.code } },
    restoreMember: { memberId: club.removed.memberId },
    listLineups: scored,
    getRatingsSheet: scored,
    publishRatings: scored,
    getMatchStories: scored,
    castVote: scored,
  };
}

/** A call that this route would accept from someone who may make it. */
export function sampleCall(route: DescribedRoute, club: FurnishedClub): LooseInput {
  const body = sampleBodies(club)[route.name];
  if (route.body && !body) throw new Error(`Add a sample body for ${route.name}.`);
  const params = (route.path.match(/(?<=:)\w+/g) ?? []).map((name) => [
    name,
    club.ids[name as keyof typeof club.ids] ?? "unknown",
  ]);
  const query = route.query?.safeParse({ seasonId: club.team.seasonId }).data;
  return { ...Object.fromEntries(params), query, body, ...particulars(club)[route.name] };
}
