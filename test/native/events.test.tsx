import type { EventDetail } from "@fantamates/domain/contract/events/schemas";
import { screen, waitFor } from "@testing-library/react-native";
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Linking, Platform, Share } from "react-native";

import { asInvitee, FIXTURE } from "./support/events";
import { COACH, PLAYER, SQUAD, TEAM } from "./support/fixtures";
import { openApp } from "./support/open-app";
import { pick } from "./support/pickers";
import type { Script } from "./support/scripted-backend";
import { tap } from "./support/tap";

jest.mock("expo-calendar/legacy", () => ({
  ...jest.requireActual("expo-calendar/legacy"),
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT: EventDetail = {
  ...FIXTURE,
  following: 0,
  invitees: [
    asInvitee(COACH, { isStaff: true }),
    asInvitee(SQUAD[0], { answer: "out", reason: "Sore ankle" }),
    asInvitee(PLAYER, { calledUp: true }),
    asInvitee(SQUAD[1]),
  ],
};
const PAGE = `/event/${EVENT.id}`;

beforeEach(() => jest.clearAllMocks());

test("an answer given in the calendar without signal shows at once, as not sent", async () => {
  const events = [{ ...FIXTURE, answer: null, calledUp: true, inCount: 4 }];
  const app = await openApp("/calendar", { as: PLAYER, script: { listEvents: { events } } });
  await tap(/^In: vs Dog & Duck/);

  expect(await screen.findByText("Not sent yet")).toBeOnTheScreen();
  await tap("List", "tab");
  expect(await screen.findByRole("button", { name: /^In: /, selected: true })).toBeOnTheScreen();
  expect(screen.getByText("Called up")).toBeOnTheScreen();
  expect(app.callsTo("setAvailability")[0]).toMatchObject({
    memberId: PLAYER.id,
    body: { answer: "in" },
  });
});

test("the reminder names the silent, links to the event and holds no reason", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await openApp(`${PAGE}/answers`, { script: { getEvent: EVENT } });
  expect(await screen.findByText("Sore ankle")).toBeOnTheScreen();
  await tap("Remind those who have not answered");

  expect(share.mock.lastCall?.[0].message?.split("\n")).toEqual([
    "ASD Aurora – vs Dog & Duck, Sun 10 Jan, 14:30",
    "Still no answer from Luca Rossi and Samir Haddad. In or out? One tap here:",
    `https://fantamates.test${PAGE}?team=${TEAM.id}`,
  ]);
});

test("a cancelled event waits for no answers, and offers admins no call-up", async () => {
  await openApp(PAGE, { script: { getEvent: { ...EVENT, status: "cancelled" } } });
  expect(await screen.findByText("0 in · 1 out")).toBeOnTheScreen();
  expect(screen.queryByText("For admins")).toBeNull();
});

test("a cancelled match that is given a new day is on again", async () => {
  const app = await openApp(`${PAGE}/edit`, {
    script: { getEvent: { ...EVENT, status: "cancelled" }, updateEvent: FIXTURE },
  });
  await pick("Date", "2099-03-21");
  await tap("Save and restore");

  await screen.findByText("Saved");
  expect(app.callsTo("updateEvent")).toMatchObject([
    { body: { status: "scheduled", startsAt: expect.stringMatching(/^2099-03-21/) } },
  ]);
});

describe("the editor's pickers", () => {
  test("give a time on the team's clock, and one that the clocks skip is refused", async () => {
    const app = await openApp("/event/new?type=training", {
      script: { createEvent: { ...FIXTURE, type: "training" } },
    });
    await pick("Date", "2027-03-28");
    await pick("Start", "02:30");
    await tap("Save");
    expect(await screen.findByText(/The clocks skip this time/)).toBeOnTheScreen();

    await pick("Start", "20:30");
    await tap("Save");
    await screen.findByText("Training added");
    expect(app.callsTo("createEvent")).toMatchObject([
      { body: { type: "training", startsAt: "2027-03-28T18:30:00.000Z" } },
    ]);
  });

  test("move the meeting with the kickoff, and nothing else is sent", async () => {
    const app = await openApp(`${PAGE}/edit`, {
      script: { getEvent: EVENT, updateEvent: FIXTURE },
    });
    await pick("Kickoff", "20:00");
    await tap("Save");

    await screen.findByText("Saved");
    expect(app.callsTo("updateEvent").map(({ body }) => body)).toEqual([
      { startsAt: "2100-01-10T19:00:00.000Z", meetAt: "2100-01-10T18:00:00.000Z", scope: "one" },
    ]);
  });
});

describe("deleting an event with unsaved edits", () => {
  const RECORDS = { lineups: 2, ratings: 0, callups: 0, formations: 0, attendance: 0, answers: 0 };

  async function editAndDelete(script: Script) {
    await openApp(`${PAGE}/edit`, { script: { getEvent: EVENT, ...script } });
    await pick("Kickoff", "20:00");
    await tap("Delete event");
  }

  test("asks nothing when what would be lost cannot be counted", async () => {
    await editAndDelete({});
    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
    expect(screen.queryByText("Delete this event?")).toBeNull();
  });

  test("still guards the edits when it fails", async () => {
    await editAndDelete({ countEventRecords: RECORDS });
    await tap("Delete");
    await screen.findByText(/^This needs a connection/);
    await tap("Back");
    expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
  });

  test("leaves without a word about them when it works", async () => {
    await editAndDelete({ countEventRecords: RECORDS, deleteEvent: undefined });
    await tap("Delete");
    expect(await screen.findByRole("heading", { name: "Calendar" })).toBeOnTheScreen();
  });
});

test("the editor follows a postponement, so that a new kickoff does not undo it", async () => {
  const app = await openApp(`${PAGE}/edit`, { script: { getEvent: EVENT, updateEvent: FIXTURE } });
  await pick("Kickoff", "20:00");
  app.script.getEvent = {
    ...EVENT,
    startsAt: "2100-01-17T13:30:00.000Z",
    meetAt: "2100-01-17T12:30:00.000Z",
  };
  app.announceChange(TEAM.id);
  await screen.findByText(/· Sun 17 Jan/);
  await tap("Save");

  await screen.findByText("Saved");
  expect(app.callsTo("updateEvent")[0]?.body).toEqual({
    startsAt: "2100-01-17T19:00:00.000Z",
    meetAt: "2100-01-17T18:00:00.000Z",
    scope: "one",
  });
});

describe("Add to my calendar", () => {
  const isIos = Platform.OS === "ios";
  const openForm = createEventInCalendarAsync as jest.Mock;
  const askPermission = requestCalendarPermissionsAsync as jest.Mock;

  async function addOn(iosVersion: string) {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(isIos ? iosVersion : 35);
    await openApp(PAGE, { as: PLAYER, script: { getEvent: EVENT } });
    await tap("Add to my calendar");
  }

  test("opens the system's form without asking for permission", async () => {
    openForm.mockResolvedValue({ action: isIos ? "saved" : "done", id: null });
    await addOn("17.4");

    expect(openForm).toHaveBeenCalledWith({
      title: "ASD Aurora – vs Dog & Duck",
      startDate: new Date("2100-01-10T13:30Z"),
      endDate: new Date("2100-01-10T15:00Z"),
      timeZone: "Europe/Rome",
      location: "Pitch #3",
      notes: "Meeting time: 13:30",
    });
    expect(askPermission).not.toHaveBeenCalled();
    // Android never says whether the form was saved.
    expect(screen.queryAllByText("Added to your calendar")).toHaveLength(isIos ? 1 : 0);
  });

  test("says so when the phone has no calendar to open", async () => {
    openForm.mockRejectedValue(new Error("No Activity found to handle Intent"));
    await addOn("17.4");
    expect(await screen.findByText("Something went wrong. Try again.")).toBeOnTheScreen();
  });

  if (isIos) {
    test("offers Settings when iOS 16 is denied its permission", async () => {
      const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
      askPermission.mockResolvedValue({ granted: false });
      await addOn("16.7");
      await tap("Open Settings");

      await waitFor(() => expect(openSettings).toHaveBeenCalled());
      expect(openForm).not.toHaveBeenCalled();
    });
  }
});
