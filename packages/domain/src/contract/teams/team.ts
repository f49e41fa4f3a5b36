import { z } from "zod";

import { LIMITS } from "../../rules/limits";
import { FORMATS, type GameSettings } from "../../rules/settings";
import { cost, id, steppedNumber, wholeNumber } from "../fields";
import { member } from "../roster/member";

const slot = wholeNumber({ min: 0, max: LIMITS.lineupSize.max });
const scoringPoints = steppedNumber(LIMITS.scoringPoints);
const modifierPoints = steppedNumber(LIMITS.modifierPoints);

export const gameSettings = z.object({
  budget: wholeNumber(LIMITS.budget),
  lineupSize: wholeNumber(LIMITS.lineupSize),
  roleSlots: z.strictObject({ GK: slot, DEF: slot, MID: slot, FWD: slot }),
  scoring: z.strictObject({
    goal: scoringPoints,
    keeperGoal: scoringPoints,
    assist: scoringPoints,
    yellow: scoringPoints,
    red: scoringPoints,
    ownGoal: scoringPoints,
    goalConceded: scoringPoints,
    cleanSheet: scoringPoints,
    penaltySaved: scoringPoints,
    penaltyMissed: scoringPoints,
  }),
  modifiers: z.strictObject({
    captainMultiplier: steppedNumber(LIMITS.captainMultiplier),
    gambleVote: steppedNumber(LIMITS.vote),
    gambleWin: modifierPoints,
    gambleLoss: modifierPoints,
    underdogVote: steppedNumber(LIMITS.vote),
    underdogMaxCost: cost,
    underdogBonus: modifierPoints,
  }),
  houseRules: z.strictObject({
    carryOver: z.boolean(),
    reserves: z.boolean(),
    movingPrices: z.boolean(),
    anyRole: z.boolean(),
  }),
}) satisfies z.ZodType<GameSettings>;

export const team = gameSettings.extend({
  id,
  name: z.string(),
  format: z.literal(FORMATS),
  seasonId: id,
  season: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  settingsLocked: z.boolean(),
  inviteCode: z.string().optional().describe("For admins only."),
});
export type Team = z.infer<typeof team>;

/** A team and the caller's own place in it. */
export const membership = z.object({ team, member });
export type Membership = z.infer<typeof membership>;
