import { ApiError } from "@fantamates/domain/contract/api-error";
import { createReminderScheduler } from "@fantamates/mobile/src/device/reminders";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { inHours, TEAM, uuid } from "./support/fixtures";
import { openApp } from "./support/open-app";
import { tap } from "./support/tap";

const mockPhone = { permission: {}, answer: {}, scheduled: [] };

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => mockPhone.permission,
  requestPermissionsAsync: async () => (mockPhone.permission = mockPhone.answer),
  scheduleNotificationAsync: async (request) => mockPhone.scheduled.push(request),
  cancelAllScheduledNotificationsAsync: async () => (mockPhone.scheduled = []),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const GRANTED = { granted: true, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };
const event = { id: uuid(10), type: "match", opponent: "Real Navigli", startsAt: inHours(30) };
const upcoming = (changes = {}) => ({
  upcoming: [{ team: TEAM, event, needsLineup: true, isOut: false, ...changes }],
});
const calledUp = {
  id: uuid(11),
  teamId: TEAM.id,
  createdAt: inHours(-1),
  read: false,
  notice: { kind: "called_up", event },
};
const scheduledTitles = () => mockPhone.scheduled.map(({ content }) => content.title);

async function openWithPermission(permission, location = "/inbox") {
  Object.assign(mockPhone, { permission, scheduled: [] });
  const handlers = new Set();
  const pushGateway = {
    register: jest.fn(async () => {}),
    onNotification: (handler) => (handlers.add(handler), () => handlers.delete(handler)),
  };
  const app = await openApp(location, {
    services: { reminders: createReminderScheduler(), pushGateway },
    script: {
      listUpcomingEvents: upcoming(),
      listNotifications: { notifications: [calledUp], unread: 1 },
      getMailSwitches: { callUps: true, answers: true, lineups: true, eventChanges: true },
      registerPushToken: () => undefined,
    },
  });
  const push = () => act(async () => handlers.forEach((handler) => handler({ teamId: TEAM.id })));
  return { app, pushGateway, push };
}

test("allowing reminders schedules them and registers the phone for push", async () => {
  mockPhone.answer = GRANTED;
  const { app, pushGateway } = await openWithPermission({ granted: false, canAskAgain: true });
  expect(await screen.findByText("You are called up")).toBeOnTheScreen();
  expect(mockPhone.scheduled).toEqual([]);

  fireEvent.press(await screen.findByRole("button", { name: "Turn on reminders" }));

  await waitFor(() =>
    expect(scheduledTitles()).toEqual(["ASD Aurora: Pick your lineup", "ASD Aurora: Coming up"]),
  );
  const { trigger } = mockPhone.scheduled[0];
  expect(trigger.type).toBe("date");
  expect((Date.parse(event.startsAt) - trigger.date) / 3_600_000).toBeCloseTo(3);
  expect(Notifications.setNotificationChannelAsync.mock.calls.length > 0).toBe(
    Platform.OS === "android",
  );
  await waitFor(() =>
    expect(app.callsTo("registerPushToken")[0]).toMatchObject({
      body: { token: pushGateway.register.mock.calls[0][0] },
    }),
  );
});

test("reminders follow a saved lineup and a moved match, and go with the account", async () => {
  const { app, push } = await openWithPermission(GRANTED, "/account");
  await waitFor(() => expect(mockPhone.scheduled).toHaveLength(2));

  app.script.listUpcomingEvents = upcoming({
    needsLineup: false,
    event: { ...event, startsAt: inHours(52) },
  });
  await push();

  await waitFor(() => expect(scheduledTitles()).toEqual(["ASD Aurora: Coming up"]));
  expect((mockPhone.scheduled[0].trigger.date - Date.now()) / 3_600_000).toBeCloseTo(50, 1);

  await tap("Sign out");
  await screen.findByRole("button", { name: "Sign in" });
  await waitFor(() => expect(mockPhone.scheduled).toEqual([]));
});

test("a switch takes its reminders off the phone, and tapping one opens its screen", async () => {
  await openWithPermission(GRANTED, "/reminders");
  fireEvent.press(await screen.findByRole("switch", { name: "Matches and trainings" }));
  await waitFor(() => expect(scheduledTitles()).toEqual(["ASD Aurora: Pick your lineup"]));

  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => onTap({ notification: { request: mockPhone.scheduled[0] } }));

  expect(await screen.findByRole("heading", { name: "Your lineup" })).toBeOnTheScreen();
});

test("with permission denied the badge still counts, and nothing is scheduled or registered", async () => {
  const { pushGateway } = await openWithPermission(DENIED, "/");
  fireEvent.press(await screen.findByRole("button", { name: "Inbox, 1 unread" }));
  fireEvent.press(await screen.findByRole("button", { name: "Reminders" }));

  expect(await screen.findByRole("button", { name: "Open phone settings" })).toBeOnTheScreen();
  expect(mockPhone.scheduled).toEqual([]);
  expect(pushGateway.register).not.toHaveBeenCalled();
});

describe("an unsubscribe link", () => {
  test("works signed out, and only once it is tapped", async () => {
    const app = await openApp("/unsubscribe?key=mailed", {
      as: null,
      script: { unsubscribe: undefined },
    });
    await screen.findByText("Stop all team emails?");
    expect(app.callsTo("unsubscribe")).toEqual([]);
    await tap("Unsubscribe");
    expect(await screen.findByText("You are unsubscribed")).toBeOnTheScreen();
    expect(app.callsTo("unsubscribe")).toEqual([{ token: "mailed" }]);
  });

  test("that no longer works leads to the switches", async () => {
    const unsubscribe = () => Promise.reject(new ApiError("unsubscribe_link_unknown"));
    await openApp("/unsubscribe?key=old", { script: { unsubscribe } });
    await tap("Unsubscribe");
    await tap("Choose which emails I get");
    expect(await screen.findByRole("heading", { name: "Reminders" })).toBeOnTheScreen();
  });
});
