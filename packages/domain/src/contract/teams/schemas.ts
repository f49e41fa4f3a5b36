import { z } from "zod";

import { readInviteCode } from "../../rules/invite-code";
import { LIMITS } from "../../rules/limits";
import { FORMATS } from "../../rules/settings";
import { eventBrief } from "../events/event";
import { line, problem, timeZone, versionedSave } from "../fields";
import { member } from "../roster/member";
import type { SchemasFor } from "../route";
import type { teamsRoutes } from "./routes";
import { gameSettings, membership, team } from "./team";

const LONGEST_INVITATION = 1000;

const invitation = z.object({
  code: z.string().trim().min(1).max(LONGEST_INVITATION).transform(readInviteCode),
});

const details = z.object({
  name: line(LIMITS.teamName),
  season: line(LIMITS.seasonLabel),
  timeZone,
});

const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => /^[A-Z]{3}$/.test(code), problem("currency_invalid"));

const relabelFees = z
  .boolean()
  .describe("Agrees that this season's amounts take the new currency, unconverted.");

const { scoring, modifiers, houseRules } = gameSettings.shape;

const teamSetup = z.object({
  players: z
    .array(member.pick({ id: true, role: true, cost: true }))
    .describe("Those who can be picked."),
  hasMatch: z.boolean().describe("Whether the season has a match that is not cancelled."),
  hasTeammates: z.boolean().describe("Whether more than one member has an account."),
  upcomingEvents: z.number().describe("How many events a new season would take with it."),
  unratedMatches: z
    .array(eventBrief)
    .describe("These stand in the way of a transfer window or a new season."),
});
export type TeamSetup = z.infer<typeof teamSetup>;

export const teamsSchemas = {
  createTeam: {
    summary: "Create a team, with the caller as its first admin.",
    body: details.extend({ format: z.literal(FORMATS), saveId: versionedSave.saveId }),
    reply: membership,
  },
  getInvitation: {
    summary: "The team that an invite code leads to.",
    query: invitation,
    reply: team.pick({ id: true, name: true, format: true, season: true }),
  },
  joinTeam: {
    summary: "Join a team with its invite code. Joining again changes nothing.",
    body: invitation,
    reply: membership,
  },
  updateTeam: {
    summary: "Change the team's name, season label, time zone or currency.",
    body: details.extend({ currency, relabelFees }).partial(),
    reply: team,
  },
  deleteTeam: { summary: "Delete the team and everything recorded in it." },
  getTeamOptions: {
    summary: "The time zones and currencies to choose from.",
    reply: z.object({
      timeZones: z.array(z.string()),
      currencies: z.array(z.object({ code: z.string(), name: z.string() })),
    }),
  },
  renewInviteCode: {
    summary: "Replace the invite code. The old code and its link stop working.",
    reply: z.object({ inviteCode: z.string() }),
  },
  getTeamSetup: {
    summary: "How far the team is from playing, and from a transfer window or a new season.",
    reply: teamSetup,
  },
  updateSettings: {
    summary: "Change the game's settings, while they are not locked.",
    body: gameSettings
      .extend({
        scoring: scoring.partial(),
        modifiers: modifiers.partial(),
        houseRules: houseRules.partial(),
      })
      .partial(),
    reply: team,
  },
  openTransferWindow: { summary: "Unlock settings and prices until the next kickoff." },
} satisfies SchemasFor<typeof teamsRoutes>;
