import { z } from "zod";

import { EVENT_STATUSES } from "../../rules/event-status";
import { eventBrief } from "../events/event";
import { wholeNumber } from "../fields";
import { member } from "../roster/member";

const goals = wholeNumber({ min: 0, max: 99 });

export const matchResult = z.object({ goalsFor: goals, goalsAgainst: goals });
export type MatchResult = z.infer<typeof matchResult>;

export const matchHeader = eventBrief.extend({ status: z.enum(EVENT_STATUSES) });
export type MatchHeader = z.infer<typeof matchHeader>;

/** From kickoff on, `role` is the one that the match is scored by. */
export const matchPerson = member.pick({ id: true, name: true, avatarUrl: true, role: true });
export type MatchPerson = z.infer<typeof matchPerson>;
