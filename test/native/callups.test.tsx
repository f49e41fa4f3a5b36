import type { CallupSheet, Candidate } from "@fantamates/domain/contract/callups/schemas";
import { screen, waitFor } from "@testing-library/react-native";
import { Linking, Share } from "react-native";

import cases from "../cases/rules.json";
import { asInvitee, FIXTURE } from "./support/events";
import { aMember, TEAM, uuid } from "./support/fixtures";
import { openApp } from "./support/open-app";
import { pick } from "./support/pickers";
import { tap } from "./support/tap";

interface CallupCase {
  id: string;
  input: Record<"team" | "tz" | "starts_at", string> &
    Record<"opponent" | "meet_at" | "place", string | null> & { names: string[] };
  expected: { text: string; url: string };
}

const PAGE = `/match/${FIXTURE.id}/callups`;
const openURL = jest.spyOn(Linking, "openURL");
const share = jest.spyOn(Share, "share");

function aCandidate(serial: number, name: string, more: Partial<Candidate> = {}): Candidate {
  const marks = { calledUpLast: false, sentOff: false, medicalExpired: false };
  return { ...asInvitee(aMember(serial, name)), ...marks, ...more };
}

const SHEET: CallupSheet = {
  match: FIXTURE,
  calledUp: [],
  candidates: [
    aCandidate(1, "Gigi Ferri", { calledUpLast: true, medicalExpired: true }),
    aCandidate(2, "Samir Haddad", { calledUpLast: true, sentOff: true }),
    aCandidate(3, "Tom Keller", { answer: "in" }),
  ],
};

beforeEach(() => {
  openURL.mockReset().mockResolvedValue(true);
  share.mockReset().mockResolvedValue({ action: "sharedAction" });
});

const examples = cases.filter(({ kind }) => kind === "callup") as unknown as CallupCase[];

test.each(examples)(
  "$id goes to WhatsApp, or without it to the share sheet",
  async ({ input, expected }) => {
    const { opponent, place, starts_at: startsAt, meet_at: meetAt } = input;
    const candidates = input.names.map((name, index) => aCandidate(index, name));
    const match = { ...FIXTURE, opponent, place, startsAt, meetAt };
    await openApp(PAGE, {
      team: { name: input.team, timeZone: input.tz },
      script: { getCallupSheet: { match, candidates, calledUp: candidates.map(({ id }) => id) } },
    });
    await tap("Share");
    expect(await screen.findByText(expected.text)).toBeOnTheScreen();

    await tap("Send on WhatsApp");
    expect(openURL.mock.calls).toEqual([[expected.url]]);
    expect(share).not.toHaveBeenCalled();

    openURL.mockRejectedValue(new Error("Unable to open URL"));
    await tap("Send on WhatsApp");
    expect(share.mock.calls).toEqual([[{ message: expected.text }]]);
  },
);

test("the coach is warned of a medical and a red card, which the message leaves out", async () => {
  await openApp(PAGE, { script: { getCallupSheet: { ...SHEET, calledUp: [uuid(1), uuid(2)] } } });
  await tap("Share");
  expect(
    await screen.findByText("Medical expired: Gigi Ferri\nRed card last match: Samir Haddad"),
  ).toBeOnTheScreen();

  await tap("Other apps");
  expect(share.mock.lastCall?.[0].message).toMatch(/Pitch #3:\n1\. Gigi Ferri\n2\. Samir Haddad$/);
});

test("the ticks outlast a meeting after kickoff and a lack of signal", async () => {
  const app = await openApp(PAGE, { script: { getCallupSheet: SHEET } });
  await tap("Same as last match");
  await pick("Meeting time", "15:00");
  expect(screen.getByText("The meeting cannot be after the start.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();

  await pick("Meeting time", "14:00");
  await tap("Share");
  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.queryByText("Send on WhatsApp")).toBeNull();

  app.script.setCallups = undefined;
  await tap("Save");
  await screen.findByText("Call-up saved");
  expect(app.callsTo("setCallups").at(-1)?.body).toEqual({
    memberIds: [uuid(1), uuid(2)],
    meetAt: "2100-01-10T13:00:00.000Z",
  });
});

test("ticks keep whom another admin has called up since, and drop whoever has left", async () => {
  const app = await openApp(PAGE, { script: { getCallupSheet: SHEET, setCallups: undefined } });
  await tap(/Gigi Ferri/, "checkbox");
  await tap(/Samir Haddad/, "checkbox");
  app.script.getCallupSheet = {
    ...SHEET,
    candidates: SHEET.candidates.slice(1),
    calledUp: [uuid(3)],
  };
  app.announceChange(TEAM.id);
  await waitFor(() => expect(screen.queryByText("Gigi Ferri")).toBeNull());

  await tap("Save");
  await screen.findByText("Call-up saved");
  expect(app.callsTo("setCallups")[0]?.body.memberIds.sort()).toEqual([uuid(2), uuid(3)]);
});

test("the call-up names those on it who have answered Out", async () => {
  const candidates = ["Ada", "Bea", "Cleo"].map((name, at) =>
    aCandidate(at, name, { answer: "out" }),
  );
  await openApp(PAGE, {
    script: { getCallupSheet: { ...SHEET, candidates, calledUp: [uuid(0), uuid(2)] } },
  });
  expect(await screen.findByText("Ada and Cleo")).toBeOnTheScreen();
});
