import {
  MOST_UPCOMING_EVENTS,
  planReminders,
} from "@fantamates/domain/rules/notices/phone-reminders";
import { translators } from "@fantamates/server/translate";
import fc from "fast-check";
import { expect, test } from "vitest";

const now = new Date("2027-03-27T12:00Z");
const team = { id: "t", name: "ASD Aurora", timeZone: "Europe/Rome" };
const planning = { ...translators.en, now, switches: { lineups: true, events: true } };

test("a match gives a lineup reminder and one before the meeting, in the team's zone", () => {
  const event = {
    id: "m",
    type: "match",
    opponent: "Dog & Duck",
    place: "Pitch #3",
    startsAt: "2027-03-28T13:00Z",
    meetAt: "2027-03-28T12:30Z",
  } as const;

  expect(planReminders([{ team, event, needsLineup: true, isOut: false }], planning)).toMatchObject(
    [
      {
        at: new Date("2027-03-28T10:00Z"),
        title: "ASD Aurora: Pick your lineup",
        path: "/match/m/lineup",
      },
      {
        at: new Date("2027-03-28T10:30Z"),
        body: "Match vs Dog & Duck, Sun 28 Mar 15:00 at Pitch #3, meet 14:30.",
      },
    ],
  );
});

test("a plan fits what iOS keeps, lies in the future, and holds nothing that is done or switched off", () => {
  const events = fc.array(
    fc.record({
      minutes: fc.integer({ min: 1, max: 600 }),
      needsLineup: fc.boolean(),
      isOut: fc.boolean(),
    }),
    { maxLength: MOST_UPCOMING_EVENTS, size: "max" },
  );
  const switchings = fc.record({ lineups: fc.boolean(), events: fc.boolean() });

  fc.assert(
    fc.property(events, switchings, (drawn, switches) => {
      const upcoming = drawn.map(({ minutes, ...state }, index) => {
        const startsAt = new Date(now.getTime() + minutes * 60_000).toISOString();
        return {
          ...state,
          team,
          event: { id: String(index), type: "match" as const, opponent: null, startsAt },
        };
      });
      const plan = planReminders(upcoming, { ...planning, switches });

      expect(plan.length).toBeLessThan(64);
      for (const { at, path } of plan) {
        const { event, needsLineup, isOut } = upcoming[Number(path.split("/")[2])]!;
        expect(at > now && at < new Date(event.startsAt)).toBe(true);
        expect(
          path.endsWith("lineup") ? switches.lineups && needsLineup : switches.events && !isOut,
        ).toBe(true);
      }
    }),
    { seed: 4, numRuns: 40 },
  );
});
